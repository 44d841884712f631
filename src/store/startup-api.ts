import { api, defineCommand } from "./api";

export const { useStartAppQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    startApp: build.query<void, void>(defineCommand((services) => services.startApp())),
  }),
});
