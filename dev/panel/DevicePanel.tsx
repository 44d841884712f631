import { useTransition } from "react";

import type { Services } from "@/services";

import { updateDeviceState } from "../device-state";
import { loadSampleData } from "../sample-data";
import { ClockControls } from "./ClockControls";
import { DeviceCheckbox } from "./DeviceCheckbox";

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
      <fieldset>
        <legend>Failures</legend>
        <DeviceCheckbox label="Fail the next write" name="failsNextWrite" />
        <DeviceCheckbox label="No network" name="isOffline" />
        <DeviceCheckbox label="Ad fails to load" name="failsAds" />
        <DeviceCheckbox label="Deny photo access" name="deniesPhotos" />
      </fieldset>
    </aside>
  );
}
