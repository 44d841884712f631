import { BridgeExtension, CoreEditorActionType, type CoreMessages } from "@10play/tentap-editor";

import { createEmitter } from "@/lib/async/emitter";
import { toPlainText } from "@/lib/rich-text/document";
import { parseHtml } from "@/lib/rich-text/parse-html";

const SYNC_TIMEOUT_MS = 1000;

function getVisibleCharacters(html: string): string {
  return toPlainText(parseHtml(html)).replace(/\s/g, "");
}

/**
 * Reports the editor's HTML after each edit. It replaces `editor.getHTML()`, which never settles
 * if the page is not ready and keeps every result in memory.
 */
export function createContentBridge(initialHtml: string, onChange: (html: string) => void) {
  const replies = createEmitter<string>();
  let sendMessage: (message: CoreMessages) => void;
  let latestHtml: string | null = null;

  function requestHtml(messageId: "change" | "sync") {
    sendMessage({ type: CoreEditorActionType.GetHTML, payload: { messageId } });
  }

  function receiveHtml(html: string) {
    // The editor normalises the HTML that it loads, which is not an edit.
    const isEdit =
      latestHtml === null
        ? getVisibleCharacters(html) !== getVisibleCharacters(initialHtml)
        : html !== latestHtml;
    latestHtml = html;
    if (isEdit) onChange(html);
  }

  const bridge = new BridgeExtension<object, object, CoreMessages>({
    forceName: "content",
    extendEditorInstance(send) {
      sendMessage = send;
      return {};
    },
    onEditorMessage(message) {
      if (
        message.type === CoreEditorActionType.EditorReady ||
        message.type === CoreEditorActionType.ContentUpdate
      ) {
        requestHtml("change");
      } else if (message.type === CoreEditorActionType.SendHTMLToNative) {
        receiveHtml(message.payload.content);
        replies.emit(message.payload.messageId);
      }
      return false;
    },
  });

  async function syncContent(): Promise<void> {
    if (latestHtml === null) return;
    await new Promise<void>((resolve) => {
      const timer = setTimeout(finishSync, SYNC_TIMEOUT_MS);
      const unsubscribe = replies.subscribe((messageId) => {
        if (messageId === "sync") finishSync();
      });
      function finishSync() {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
      requestHtml("sync");
    });
  }

  return { bridge, syncContent };
}
