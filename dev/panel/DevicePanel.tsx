import type { Services } from "@/services";
import { useTransition } from "react";

import { updateDeviceState } from "../device-state";
import { loadSampleData } from "../sample-data";

import { ClockControls } from "./ClockControls";
import { DatabaseControls } from "./DatabaseControls";
import { DeviceCheckbox } from "./DeviceCheckbox";
import { HomeScreenControls } from "./HomeScreenControls";
import { NotificationControls } from "./NotificationControls";

export function DevicePanel({ services }: { services: Services }) {
  const [isLoading, startLoading] = useTransition();
  return (
    <aside aria-label="Simulated device" className="panel">
      <h2>Simulated device</h2>
      <fieldset>
        <legend>App</legend>
        <button onClick={() => updateDeviceState({ isInBackground: true })}>
          Send to background
        </button>
        <button disabled={isLoading} onClick={() => startLoading(() => loadSampleData(services))}>
          Load sample data
        </button>
      </fieldset>
      <ClockControls />
      <NotificationControls />
      <HomeScreenControls services={services} />
      <fieldset>
        <legend>Failures</legend>
        <DeviceCheckbox label="Fail the next write" name="failsNextWrite" />
        <DeviceCheckbox label="No network" name="isOffline" />
        <DeviceCheckbox label="Ad fails to load" name="failsAds" />
        <DeviceCheckbox label="Deny photo access" name="deniesPhotos" />
        <DeviceCheckbox label="No passcode or biometrics" name="lacksPasscode" />
      </fieldset>
      <DatabaseControls />
    </aside>
  );
}
