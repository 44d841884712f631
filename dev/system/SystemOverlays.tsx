import { updateDeviceState, useDeviceValue } from "../device-state";
import { setNotificationPermission } from "../panel/NotificationControls";
import { answerUnlockPrompt } from "../ports/device-lock";

import { NotificationShade } from "./NotificationShade";
import { SystemDialog } from "./SystemDialog";

/** What the phone's operating system would draw over the app. */
export function SystemOverlays() {
  const isInBackground = useDeviceValue("isInBackground");
  const sharedText = useDeviceValue("sharedText");
  const showsSystemSettings = useDeviceValue("showsSystemSettings");
  const unlockPrompt = useDeviceValue("unlockPrompt");
  const isScreenProtected = useDeviceValue("isScreenProtected");
  return (
    <>
      {showsSystemSettings && (
        <SystemDialog title="System settings">
          <button onClick={() => setNotificationPermission("granted")}>Allow notifications</button>
          <button onClick={() => setNotificationPermission("denied")}>Block notifications</button>
        </SystemDialog>
      )}
      {unlockPrompt !== null && (
        <SystemDialog title={unlockPrompt}>
          <button onClick={() => answerUnlockPrompt(true)}>Authenticate</button>
          <button onClick={() => answerUnlockPrompt(false)}>Fail</button>
          <button onClick={() => answerUnlockPrompt(false)}>Cancel</button>
        </SystemDialog>
      )}
      {sharedText !== null && (
        <SystemDialog title="System share sheet">
          <pre>{sharedText}</pre>
          <button onClick={() => navigator.clipboard.writeText(sharedText)}>Copy</button>
          <button onClick={() => updateDeviceState({ sharedText: null })}>Dismiss</button>
        </SystemDialog>
      )}
      {isInBackground && (
        <SystemDialog isOpaque title="Home screen">
          {isScreenProtected && <p>The app is hidden in the app switcher.</p>}
          <button onClick={() => updateDeviceState({ isInBackground: false })}>
            Return to the app
          </button>
        </SystemDialog>
      )}
      <NotificationShade />
    </>
  );
}
