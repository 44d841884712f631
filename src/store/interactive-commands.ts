import { createAsyncThunk } from "@reduxjs/toolkit";

import { setDiaryLock } from "@/commands/diary/diary-lock";
import { attachPhotos } from "@/commands/images/attach-photos";
import type { Services } from "@/services";

import { createQueryFn } from "./api";

function defineInteractiveCommand<Input>(
  name: string,
  command: (services: Services, input: Input) => Promise<void>,
) {
  const initiate = createAsyncThunk(name, async (input: Input, thunkApi) => {
    const result = await createQueryFn(command)(input, thunkApi);
    return "error" in result ? thunkApi.rejectWithValue(result.error) : result.data;
  });
  return { initiate };
}

/**
 * Commands that wait for the user. They are not RTK Query mutations, because a pending mutation
 * postpones every refetch.
 */
export const interactiveCommands = {
  attachPhotos: defineInteractiveCommand("attachPhotos", attachPhotos),
  setDiaryLock: defineInteractiveCommand("setDiaryLock", setDiaryLock),
};
