import { formatInstant } from "@/lib/date/format";
import { readTimeContext } from "@/lib/date/time-context";
import { sortBy } from "es-toolkit";

import { type DeviceState, updateDeviceState, useDeviceValue } from "../device-state";
import { previewClock } from "../ports/clock";

import { DeviceCheckbox } from "./DeviceCheckbox";
import { Disclosure } from "./Disclosure";

/** Also resumes the app, as returning from the system's settings does. */
export function setNotificationPermission(
  notificationPermission: DeviceState["notificationPermission"],
) {
  updateDeviceState({ notificationPermission, showsSystemSettings: false, isInBackground: false });
}

export function NotificationControls() {
  const permission = useDeviceValue("notificationPermission");
  const pending = useDeviceValue("pendingNotifications");
  return (
    <fieldset>
      <legend>Notifications</legend>
      <output>Permission: {permission}</output>
      <button onClick={() => setNotificationPermission("granted")}>Grant permission</button>
      <button onClick={() => setNotificationPermission("denied")}>Deny permission</button>
      <DeviceCheckbox label="Scheduling fails" name="failsScheduling" />
      <Disclosure summary={`${pending.length} pending`}>
        <ol>
          {sortBy(pending, ["fireAt"]).map(({ osNotificationId, fireAt, title }) => (
            <li key={osNotificationId}>
              {formatInstant(fireAt, readTimeContext(previewClock))} {title}
            </li>
          ))}
        </ol>
      </Disclosure>
    </fieldset>
  );
}
