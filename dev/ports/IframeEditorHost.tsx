import type { EditorHostProps } from "@/ports/views";
import type { EditorBridge } from "@10play/tentap-editor";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import type WebView from "react-native-webview";

/** The editor's page with the globals and styles that TenTap injects into a phone's web view. */
function buildDocument({
  bridgeExtensions = [],
  customSource = "",
  initialContent,
  editable,
  disableColorHighlight,
}: EditorBridge): string {
  const configEntries = bridgeExtensions.map(({ name, config, extendConfig }) => [
    name,
    { optionsConfig: config, extendConfig },
  ]);
  const globalsJson = JSON.stringify({
    bridgeExtensionConfigMap: JSON.stringify(Object.fromEntries(configEntries)),
    whiteListBridgeExtensions: bridgeExtensions.map(({ name }) => name),
    initialContent,
    editable,
    disableColorHighlight,
    contentInjected: true,
  });
  return `${customSource}
    <style>${bridgeExtensions.map(({ extendCSS }) => extendCSS ?? "").join("")}</style>
    <script>
      window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, origin) };
      Object.assign(window, ${globalsJson.replaceAll("<", "\\u003c")});
    </script>`;
}

export function IframeEditorHost({ editor, label }: EditorHostProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [source] = useState(() => buildDocument(editor));

  useImperativeHandle(
    editor.webviewRef,
    () => {
      const webView: Partial<WebView> = {
        postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, origin),
        requestFocus: () => frameRef.current?.focus(),
        injectJavaScript(code) {
          const frameDocument = frameRef.current?.contentDocument;
          frameDocument?.head?.append(
            Object.assign(frameDocument.createElement("script"), { text: code }),
          );
        },
      };
      return webView as WebView;
    },
    [],
  );

  const handleMessage = useEffectEvent(({ source: sender, data }: MessageEvent) => {
    if (sender !== frameRef.current?.contentWindow || typeof data !== "string") return;
    const message = JSON.parse(data);
    for (const bridge of editor.bridgeExtensions ?? []) bridge.onEditorMessage?.(message, editor);
  });
  useEffect(() => {
    const controller = new AbortController();
    window.addEventListener("message", (event) => handleMessage(event), {
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);

  // A colour scheme that differs from the page's own would make the frame opaque.
  return (
    <iframe
      ref={frameRef}
      srcDoc={source}
      style={{ border: 0, colorScheme: "light", flex: 1 }}
      title={label}
    />
  );
}
