import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/date/calendar-date";
import { toInstant, toWallClock } from "@/lib/date/time-zone";
import { calendarDateSchema } from "@/lib/validation/fields";
import { useSyncExternalStore } from "react";

import { getDeviceState, updateDeviceState, useDeviceValue } from "../device-state";
import { previewClock } from "../ports/clock";

const STEPS = [
  { label: "+90 s", durationMs: 1.5 * MINUTE_MS },
  { label: "+10 min", durationMs: 10 * MINUTE_MS },
  { label: "+1 hour", durationMs: HOUR_MS },
  { label: "+1 day", durationMs: DAY_MS },
];
const TIME_ZONES = [
  "America/Los_Angeles",
  "America/Winnipeg",
  "America/New_York",
  "America/Toronto",
  "America/Santiago",
  "Europe/London",
  "Asia/Kolkata",
  "Pacific/Auckland",
];

function getCurrentMinute(): number {
  return Math.floor(previewClock.now() / MINUTE_MS) * MINUTE_MS;
}

export function ClockControls() {
  const now = useSyncExternalStore(previewClock.subscribe, getCurrentMinute);
  const selectedZone = useDeviceValue("timeZone");
  const timeZone = selectedZone ?? previewClock.getRegion().timeZone;
  const { date, time } = toWallClock(now, timeZone);

  function setClock(value: string) {
    const [nextDate = "", nextTime = ""] = value.split("T");
    if (!calendarDateSchema.safeParse(nextDate).success) return;
    updateDeviceState({
      clockOffsetMs: toInstant({ date: nextDate, time: nextTime }, timeZone) - Date.now(),
    });
  }

  return (
    <fieldset>
      <legend>Clock</legend>
      <label>
        Set clock
        <input
          onChange={(event) => setClock(event.target.value)}
          type="datetime-local"
          value={`${date}T${time}`}
        />
      </label>
      {STEPS.map(({ label, durationMs }) => (
        <button
          key={label}
          onClick={() =>
            updateDeviceState({ clockOffsetMs: getDeviceState().clockOffsetMs + durationMs })
          }
        >
          {label}
        </button>
      ))}
      <button onClick={() => updateDeviceState({ clockOffsetMs: 0 })}>Reset clock</button>
      <label>
        Travel to
        {/* Arriving resumes the app, as it does for a traveller. */}
        <select
          onChange={(event) =>
            updateDeviceState({ timeZone: event.target.value || null, isInBackground: false })
          }
          value={selectedZone ?? ""}
        >
          <option value="">This computer’s zone</option>
          {TIME_ZONES.map((zone) => (
            <option key={zone}>{zone}</option>
          ))}
        </select>
      </label>
    </fieldset>
  );
}
