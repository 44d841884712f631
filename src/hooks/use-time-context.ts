import { useAppSelector } from "./use-store";

/** Changes each minute and when the app resumes. */
export function useTimeContext() {
  return useAppSelector((state) => state.time);
}
