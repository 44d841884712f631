import { updateDeviceState, useDeviceValue } from "../device-state";
import { SystemDialog } from "./SystemDialog";

/** What the phone's operating system would draw over the app. */
export function SystemOverlays() {
  const isInBackground = useDeviceValue("isInBackground");
  const sharedText = useDeviceValue("sharedText");
  return (
    <>
      {sharedText !== null && (
        <SystemDialog title="System share sheet">
          <pre>{sharedText}</pre>
          <button onClick={() => navigator.clipboard.writeText(sharedText)}>Copy</button>
          <button onClick={() => updateDeviceState({ sharedText: null })}>Dismiss</button>
        </SystemDialog>
      )}
      {isInBackground && (
        <SystemDialog isOpaque title="Home screen">
          <button onClick={() => updateDeviceState({ isInBackground: false })}>
            Return to the app
          </button>
        </SystemDialog>
      )}
    </>
  );
}
