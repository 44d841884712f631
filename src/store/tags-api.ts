import { deleteTag, saveCategory, saveLabel, saveMember } from "@/commands/tags";
import { selectTags } from "@/db/queries/tags";

import { api, defineCommand, defineQuery } from "./api";

export const { useListTagsQuery, endpoints: tagCommands } = api.injectEndpoints({
  endpoints: (build) => ({
    listTags: build.query(defineQuery(["label", "member", "category"], selectTags)),
    saveLabel: build.mutation(defineCommand(saveLabel)),
    saveMember: build.mutation(defineCommand(saveMember)),
    saveCategory: build.mutation(defineCommand(saveCategory)),
    deleteTag: build.mutation(defineCommand(deleteTag)),
  }),
});
