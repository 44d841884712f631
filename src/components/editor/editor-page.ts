import {
  BoldBridge,
  BridgeExtension,
  BulletListBridge,
  CoreBridge,
  CoreEditorActionType,
  type CoreMessages,
  editorHtml,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  PlaceholderBridge,
} from "@10play/tentap-editor";
import { PixelRatio, Platform } from "react-native";

import type { Palette } from "@/theme/palette";
import { space, textStyles } from "@/theme/tokens";

import interByWeight from "../../../assets/fonts/inter-latin-woff2.json";

const CONTENT_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";

// A web view cannot use the app's native fonts.
const FONT_FACES = Object.entries(interByWeight).map(
  ([weight, base64]) =>
    `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/woff2;base64,${base64}); }`,
);

/** TenTap's page, with a policy that blocks every network request. */
export const EDITOR_PAGE = editorHtml.replace(
  "<head>",
  `<head><meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}"><style>${FONT_FACES.join("")}</style>`,
);

export function buildEditorCss(palette: Palette): string {
  // Android's web view applies the system font scale itself.
  const fontScale = Platform.OS === "ios" ? PixelRatio.getFontScale() : 1;
  // The padding overrides the inline style that TenTap sets on Android.
  return `
    .ProseMirror {
      box-sizing: border-box; caret-color: ${palette.accent}; color: ${palette.text};
      font: ${textStyles.body.fontSize * fontScale}px/1.5 Inter, system-ui, sans-serif;
      padding: ${space.sm}px ${space.lg}px ${space.xl}px !important;
    }
    p, h1, h2 { margin: 0 0 0.4em; unicode-bidi: plaintext; }
    h1 { font-size: 1.5em; line-height: 1.3; }
    h2 { font-size: 1.2em; line-height: 1.35; }
    ul { margin: 0 0 0.4em; padding-inline-start: 1.4em; }
    li p { margin: 0; }
    .ProseMirror .is-editor-empty:first-child::before { color: ${palette.quietText}; }
  `;
}

/** TenTap gives its text box no name for screen readers. */
export function createLabelBridge(label: string) {
  return new BridgeExtension<object, object, CoreMessages>({
    forceName: "label",
    onEditorMessage({ type }, editor) {
      if (type === CoreEditorActionType.EditorReady) {
        editor.injectJS(`
          document.getElementById("root").setAttribute("role", "region");
          for (const element of document.querySelectorAll("#root, .ProseMirror"))
            element.setAttribute("aria-label", ${JSON.stringify(label)});
        `);
      }
      return false;
    },
  });
}

/** Typed or pasted `*x*` and `# 1` stay text. */
const NO_MARKDOWN_RULES = { addInputRules: null, addPasteRules: null };

export function createFormatBridges(placeholder: string, palette: Palette) {
  const formatBridges = [
    BoldBridge,
    ItalicBridge,
    BulletListBridge,
    HeadingBridge.configureExtension({ levels: [1, 2] }),
  ];
  return [
    CoreBridge.configureCSS(buildEditorCss(palette)),
    ...formatBridges.map((bridge) => bridge.extendExtension(NO_MARKDOWN_RULES)),
    HardBreakBridge,
    HistoryBridge,
    // TenTap puts this into a script without escaping it.
    PlaceholderBridge.configureExtension({ placeholder: placeholder.replace(/['"]/g, "’") }),
  ];
}
