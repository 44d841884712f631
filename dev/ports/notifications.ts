import { getDeviceState, updateDeviceState } from "../device-state";

import { previewClock } from "./clock";
import { createSimulatedNotifications } from "./simulated-notifications";

const DELIVERY_INTERVAL_MS = 1000;

export const previewNotifications = createSimulatedNotifications(
  previewClock,
  getDeviceState,
  updateDeviceState,
);

setInterval(previewNotifications.deliverDue, DELIVERY_INTERVAL_MS);
