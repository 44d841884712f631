import type { Services } from "@/services";

import { addSampleTasks } from "./tasks";

export async function loadSampleData(services: Services) {
  await addSampleTasks(services);
}
