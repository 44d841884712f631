import { setCrashReports } from "@/commands/settings";

import { api, defineCommand } from "./api";

export const { useCountLoggedErrorsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    countLoggedErrors: build.query<number, void>(
      defineCommand(({ errorLog }) => errorLog.countRecords()),
    ),
  }),
});

export const errorLogCommands = api.injectEndpoints({
  endpoints: (build) => ({
    setCrashReports: build.mutation(defineCommand(setCrashReports)),
    shareErrorLog: build.mutation<void, void>(defineCommand(({ errorLog }) => errorLog.shareLog())),
  }),
}).endpoints;
