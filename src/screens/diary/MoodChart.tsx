import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";

import { ThemedText } from "@/components/basics/ThemedText";
import { getMoodName } from "@/components/diary/MoodFace";
import { Card } from "@/components/layout/Card";
import { usePalette } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { countDaysBetween, getTrailingRange } from "@/lib/date/calendar-date";
import { formatDate } from "@/lib/date/format";
import { MOODS } from "@/lib/diary/entry";
import { listMoodDays, roundMood } from "@/lib/diary/mood";
import { useListDiaryDaysQuery } from "@/store/diary-api";
import { font } from "@/theme/tokens";

const DAY_COUNT = 30;
const LABEL_WIDTH = 44;
const LEVEL_HEIGHT = 19;
const INSET = 8;
const HEIGHT = 4 * LEVEL_HEIGHT + INSET + 22;

const getY = (mood: number) => INSET + (5 - mood) * LEVEL_HEIGHT;

export function MoodChart() {
  const palette = usePalette();
  const timeContext = useTimeContext();
  const [width, setWidth] = useState(0);
  const range = getTrailingRange(timeContext.today, DAY_COUNT);
  const { data } = useListDiaryDaysQuery(range);
  const days = listMoodDays(data ?? []);

  const points = days.map(({ date, mood }) => {
    const dayIndex = countDaysBetween(range.firstDate, date);
    const x = LABEL_WIDTH + (dayIndex / (DAY_COUNT - 1)) * (width - LABEL_WIDTH - INSET);
    return { dayIndex, position: `${x} ${getY(mood)}` };
  });
  // A day without a mood leaves a gap in the line.
  const linePath = points
    .map(
      ({ dayIndex, position }, index) =>
        `${points[index - 1]?.dayIndex === dayIndex - 1 ? "L" : "M"}${position}`,
    )
    .join("");
  const moods = days
    .map(
      ({ date, mood }) =>
        `${formatDate(date, "dayMonth", timeContext)} ${getMoodName(roundMood(mood))}`,
    )
    .join(", ");
  const labelProps = { fill: palette.quietText, fontFamily: font.regular, fontSize: 11 };

  return (
    <Card detail={t`Last 30 days`} title={t`Mood`}>
      {data && days.length === 0 ? (
        <ThemedText
          tone="quietText"
          variant="detail"
        >{t`Add a mood to an entry to see it here.`}</ThemedText>
      ) : (
        <View
          accessible
          aria-label={t`Mood by day: ${moods}`}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          role="img"
        >
          <Svg height={HEIGHT} width="100%">
            <Path
              d={MOODS.map((mood) => `M${LABEL_WIDTH - 4} ${getY(mood)}H${width}`).join("")}
              stroke={palette.hairline}
              strokeWidth={0.75}
            />
            {MOODS.map((mood) => (
              <SvgText {...labelProps} key={mood} y={getY(mood) + 4}>
                {getMoodName(mood)}
              </SvgText>
            ))}
            <SvgText {...labelProps} x={LABEL_WIDTH - 4} y={HEIGHT - 3}>
              {formatDate(range.firstDate, "dayMonth", timeContext)}
            </SvgText>
            <SvgText {...labelProps} textAnchor="end" x={width} y={HEIGHT - 3}>{t`Today`}</SvgText>
            <Path
              d={linePath}
              fill="none"
              stroke={palette.accent}
              strokeLinejoin="round"
              strokeWidth={2}
            />
            <Path
              d={points.map(({ position }) => `M${position}h0.01`).join("")}
              stroke={palette.accent}
              strokeLinecap="round"
              strokeWidth={6}
            />
          </Svg>
        </View>
      )}
    </Card>
  );
}
