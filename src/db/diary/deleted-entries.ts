import { selectDeletedItemPage } from "../queries/deleted-items";
import { diaryEntries } from "../schema/diary";

import type { DiaryReader } from "./diary-reader";

export function selectDeletedItemPageWithDiary(reader: DiaryReader, offset: number) {
  const { bodyText, date } = diaryEntries;
  return selectDeletedItemPage(reader, offset, { type: "diary", title: bodyText, date });
}
