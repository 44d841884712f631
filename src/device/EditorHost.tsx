import { RichText } from "@10play/tentap-editor";

import type { EditorHostProps } from "@/ports/views";

export default function EditorHost({ editor, label, onCrash }: EditorHostProps) {
  return (
    <RichText
      accessibilityLabel={label}
      editor={editor}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      // A URL outside this list would open in the browser without reaching the handler above.
      originWhitelist={["*"]}
    />
  );
}
