import type { Services } from "@/services";

import { addSampleHabits } from "./habits";
import { addSamplePlans } from "./plans";
import { addSampleTasks } from "./tasks";
import { addSampleWriting } from "./writing";

export async function loadSampleData(services: Services) {
  await addSampleTasks(services);
  await addSampleHabits(services);
  await addSamplePlans(services);
  await addSampleWriting(services);
}
