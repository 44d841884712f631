import { createLazyComponent } from "../lazy-component";

export const LazyMonthGrid = createLazyComponent(() => import("./MonthGrid"));
