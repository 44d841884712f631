import { deleteItem, restoreItem } from "@/commands/trash";

import { api, defineCommand } from "./api";

export const trashCommands = api.injectEndpoints({
  endpoints: (build) => ({
    deleteItem: build.mutation(defineCommand(deleteItem)),
    restoreItem: build.mutation(defineCommand(restoreItem)),
  }),
}).endpoints;
