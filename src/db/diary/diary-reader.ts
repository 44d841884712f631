import type { Reader } from "../transaction";

/** A reader that has passed the diary gate. Every query for diary content requires one. */
export type DiaryReader = Reader & { readonly hasPassedDiaryGate: true };
