import { t } from "@lingui/core/macro";
import { countBy } from "es-toolkit";
import { useState } from "react";
import { ScrollView, View } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { BarChart, BarLabels } from "@/components/charts/BarChart";
import { YearGrid } from "@/components/charts/YearGrid";
import { getYearRange, YearStepper } from "@/components/charts/YearStepper";
import { getMoodName } from "@/components/diary/MoodFace";
import { Card } from "@/components/layout/Card";
import { FLOATING_LIST_STYLE } from "@/components/layout/FloatingButtonArea";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { usePalette } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import type { DateRange } from "@/lib/date/calendar-date";
import { formatDate } from "@/lib/date/format";
import { MOODS } from "@/lib/diary/entry";
import { MIN_DAYS_PER_SIDE } from "@/lib/diary/habit-mood";
import { listMoodDays, roundMood } from "@/lib/diary/mood";
import { useListDiaryDaysQuery } from "@/store/diary-api";
import { useListHabitMoodsQuery, useListWeeklyCompletionsQuery } from "@/store/review-api";

const WEEK_COUNT = 12;

function MoodYear({ range }: { range: DateRange }) {
  const palette = usePalette();
  const query = useListDiaryDaysQuery(range);
  const moodByDate = new Map(
    listMoodDays(query.currentData ?? []).map(({ date, mood }) => [date, roundMood(mood)]),
  );
  const dayCounts = countBy([...moodByDate.values()], (mood) => mood);
  const legend = MOODS.map((mood) => ({
    mood,
    colour: palette.mood[mood],
    scale: 0.38 + mood * 0.12,
    label: `${getMoodName(mood)} ${dayCounts[mood] ?? 0}`,
  }));
  const totals = legend.map((mark) => mark.label).join(", ");
  if (query.isError) return <LoadFailure query={query} />;
  return (
    <YearGrid
      description={t`Days by mood: ${totals}`}
      getMark={(date) => legend.find(({ mood }) => mood === moodByDate.get(date))}
      legend={legend}
      range={range}
    />
  );
}

function HabitMoods({ range }: { range: DateRange }) {
  const query = useListHabitMoodsQuery(range);
  return (
    <Card detail={t`Average, from 1 to 5`} title={t`Mood and habits`}>
      <LoadFailure query={query} />
      {query.currentData?.map(({ id, name, checked, other }) => {
        const checkedMood = checked.meanMood.toFixed(1);
        const otherMood = other.meanMood.toFixed(1);
        const checkedCount = checked.dayCount;
        const otherCount = other.dayCount;
        return (
          <View key={id}>
            <ThemedText variant="item">{name}</ThemedText>
            <ThemedText
              tone="quietText"
              variant="detail"
            >{t`${checkedMood} on days you checked it, ${otherMood} on other days, from ${checkedCount} and ${otherCount} days.`}</ThemedText>
          </View>
        );
      })}
      {query.currentData?.length === 0 && (
        <ThemedText
          tone="quietText"
          variant="detail"
        >{t`A habit appears here once you have recorded a mood on ${MIN_DAYS_PER_SIDE} days with it and ${MIN_DAYS_PER_SIDE} without.`}</ThemedText>
      )}
    </Card>
  );
}

function WeeklyTasks() {
  const region = useTimeContext();
  const query = useListWeeklyCompletionsQuery(WEEK_COUNT);
  if (!query.data) return <LoadFailure query={query} />;

  const firstDay = formatDate(query.data[0]?.date ?? region.today, "dayMonth", region);
  const counts = query.data.map((week) => week.count);
  const weeks = query.data
    .map(({ date, count }) => `${formatDate(date, "dayMonth", region)}: ${count}`)
    .join(", ");
  return (
    <Card detail={t`Each week since ${firstDay}`} title={t`Tasks finished`}>
      <View accessible aria-label={t`Tasks finished, by the week's first day. ${weeks}`} role="img">
        <BarChart counts={counts} height={72} />
        <BarLabels labels={counts.map(String)} />
      </View>
    </Card>
  );
}

export function Insights() {
  const { today } = useTimeContext();
  const [range, setRange] = useState(getYearRange(today));
  return (
    <ScrollView contentContainerStyle={FLOATING_LIST_STYLE}>
      <Card title={t`A year of moods`}>
        <YearStepper onChange={setRange} range={range} />
        <MoodYear range={range} />
      </Card>
      <WeeklyTasks />
      <HabitMoods range={range} />
    </ScrollView>
  );
}
