import "@/device/intl-polyfills";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { devicePorts } from "@/device";
import { registerReminderTasks } from "@/device/notifications/register-tasks";
import { deviceViewPorts } from "@/device/views";
import { registerWidgetTasks } from "@/device/widgets/register-tasks";
import { createRoot } from "@/Root";
import { createServices } from "@/services";

const services = createServices(devicePorts);

registerReminderTasks(services);
registerWidgetTasks(services);

// The splash screen stays until the saved theme is applied and the database is open.
void preventAutoHideAsync();
registerRootComponent(createRoot(services, deviceViewPorts));
