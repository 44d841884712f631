import type { CalendarDate } from "../date/calendar-date";

import { type DiaryDay, type Mood, MOODS } from "./entry";

export type MoodDay = { date: CalendarDate; mood: number };

export function listMoodDays(days: DiaryDay[]): MoodDay[] {
  return days.flatMap(({ date, meanMood }) => (meanMood === null ? [] : { date, mood: meanMood }));
}

export function roundMood(meanMood: number): Mood {
  return MOODS[Math.round(meanMood) - 1] ?? 3;
}
