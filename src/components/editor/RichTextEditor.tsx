import { useEditorBridge } from "@10play/tentap-editor";
import {
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { HasOverlayContext } from "@/hooks/use-overlay";
import { useViewPorts } from "@/hooks/use-services";
import { usePalette } from "@/hooks/use-styles";

import { createContentBridge } from "./content-bridge";
import { buildEditorCss, createFormatBridges, createLabelBridge, EDITOR_PAGE } from "./editor-page";
import { EditorToolbar, type ToolbarOptions } from "./EditorToolbar";
import type { EditorHandle } from "./use-editor-session";

const EDITOR_THEME = { webview: { backgroundColor: "transparent" } };

type RichTextEditorProps = ToolbarOptions & {
  /** Read when the web view starts. */
  html: string;
  placeholder: string;
  /** Drawn between the text and the toolbar. */
  attachments: ReactNode;
  /** Read when the web view starts. */
  onChange(html: string): void;
  ref: Ref<EditorHandle>;
};

function EditorInstance({
  html,
  placeholder,
  attachments,
  onChange,
  onCrash,
  ref,
  ...toolbarOptions
}: RichTextEditorProps & { onCrash(): void }) {
  const palette = usePalette();
  const { EditorHost } = useViewPorts();
  const [initialContent] = useState(html);
  const [content] = useState(() => createContentBridge(html, onChange));
  const [bridgeExtensions] = useState(() => [
    ...createFormatBridges(placeholder, palette),
    createLabelBridge(placeholder),
    content.bridge,
  ]);
  const editor = useEditorBridge({
    bridgeExtensions,
    customSource: EDITOR_PAGE,
    disableColorHighlight: true,
    initialContent,
    theme: EDITOR_THEME,
  });

  useImperativeHandle(ref, () => ({
    syncContent: content.syncContent,
    focusText: () => editor.focus("end"),
    blurText: editor.blur,
  }));

  // Keyboard.dismiss does not reach a web view.
  const hasOverlay = use(HasOverlayContext);
  const blurText = useEffectEvent(() => editor.blur());
  useEffect(() => {
    if (hasOverlay) blurText();
  }, [hasOverlay]);

  const applyCss = useEffectEvent((css: string) => editor.injectCSS(css));
  useEffect(() => applyCss(buildEditorCss(palette)), [palette]);

  return (
    <>
      <View style={styles.text}>
        <EditorHost editor={editor} label={placeholder} onCrash={onCrash} />
      </View>
      {attachments}
      <EditorToolbar {...toolbarOptions} editor={editor} />
    </>
  );
}

/** If the system ends the web view's process, this starts a new one with the latest `html`. */
export default function RichTextEditor(props: RichTextEditorProps) {
  const [crashCount, setCrashCount] = useState(0);
  return (
    <EditorInstance {...props} key={crashCount} onCrash={() => setCrashCount(crashCount + 1)} />
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
