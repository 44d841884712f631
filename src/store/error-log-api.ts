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
    setCrashReports: build.mutation(
      defineCommand(({ errorLog }, isEnabled: boolean) => errorLog.setEnabled(isEnabled)),
    ),
    shareErrorLog: build.mutation<void, void>(defineCommand(({ errorLog }) => errorLog.shareLog())),
  }),
}).endpoints;
