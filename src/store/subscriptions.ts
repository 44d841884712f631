import type { Dispatch } from "@reduxjs/toolkit";

import { selectSettings } from "@/db/queries/settings";
import { readTimeContext } from "@/lib/date/time-context";
import type { Services } from "@/services";

import { api, type CacheTag } from "./api";
import { diaryApi } from "./diary-base-api";
import { settingsSlice } from "./settings-slice";
import { timeChanged } from "./time-slice";

export function loadSettings({ database, errorLog }: Services, dispatch: Dispatch) {
  database
    .read(selectSettings)
    .then(
      (settings) => dispatch(settingsSlice.actions.settingsLoaded(settings)),
      errorLog.recordError,
    );
}

/** Keeps the store current as the data and the time change. */
export function subscribeToServices(services: Services, dispatch: Dispatch) {
  const { clock, lifecycle } = services.ports;

  function invalidateTags(tags: CacheTag[]) {
    dispatch(api.util.invalidateTags(tags));
    dispatch(diaryApi.util.invalidateTags(tags));
  }

  services.diaryGate.subscribe((state) => {
    if (state === "locked") dispatch(diaryApi.util.resetApiState());
  });

  services.database.subscribe((kinds) => {
    invalidateTags(kinds);
    if (kinds.includes("settings")) loadSettings(services, dispatch);
  });

  let previousTime = readTimeContext(clock);
  function refreshTime() {
    const time = readTimeContext(clock);
    const isSameDay = time.today === previousTime.today && time.timeZone === previousTime.timeZone;
    previousTime = time;
    dispatch(timeChanged(time));
    invalidateTags(isSameDay ? ["minute"] : ["minute", "day"]);
  }
  clock.subscribe(refreshTime);
  lifecycle.subscribe((state) => {
    if (state === "active") refreshTime();
  });
}
