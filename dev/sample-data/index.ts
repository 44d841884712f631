import type { Services } from "@/services";

import { addSampleHabits } from "./habits";
import { addSampleTasks } from "./tasks";

export async function loadSampleData(services: Services) {
  await addSampleTasks(services);
  await addSampleHabits(services);
}
