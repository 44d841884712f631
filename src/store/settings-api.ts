import { saveAppearance } from "@/commands/settings";

import { api, defineCommand } from "./api";

export const settingsCommands = api.injectEndpoints({
  endpoints: (build) => ({
    saveAppearance: build.mutation(defineCommand(saveAppearance)),
  }),
}).endpoints;
