import { claimLockOffer } from "@/commands/diary/diary-lock";
import { recoverPhotoPick, removeImage } from "@/commands/images/attach-photos";
import { discardIfEmpty, saveEntry, saveNote } from "@/commands/writing";

import { api, createQueryFn, defineCommand } from "./api";

export const {
  useGetImageUriQuery,
  useCanAuthenticateQuery,
  endpoints: writingCommands,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getImageUri: build.query({
      queryFn: createQueryFn(({ ports }, name: string) =>
        ports.files.getUri({ directory: "images", name }),
      ),
      providesTags: ["image"],
    }),
    canAuthenticate: build.query<boolean, void>({
      queryFn: createQueryFn(({ ports }) => ports.deviceLock.isAvailable()),
      providesTags: ["minute"],
    }),
    saveNote: build.mutation(defineCommand(saveNote)),
    saveEntry: build.mutation(defineCommand(saveEntry)),
    discardIfEmpty: build.mutation(defineCommand(discardIfEmpty)),
    recoverPhotoPick: build.mutation<void, void>(defineCommand(recoverPhotoPick)),
    removeImage: build.mutation(defineCommand(removeImage)),
    claimLockOffer: build.mutation<boolean, void>(defineCommand(claimLockOffer)),
  }),
});
