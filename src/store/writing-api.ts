import { claimLockOffer, setDiaryLock } from "@/commands/diary/diary-lock";
import { attachPhotos, recoverPhotoPick, removeImage } from "@/commands/images/attach-photos";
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
    }),
    canAuthenticate: build.query<boolean, void>({
      queryFn: createQueryFn(({ ports }) => ports.deviceLock.isAvailable()),
      providesTags: ["minute"],
    }),
    saveNote: build.mutation(defineCommand(saveNote)),
    saveEntry: build.mutation(defineCommand(saveEntry)),
    discardIfEmpty: build.mutation(defineCommand(discardIfEmpty)),
    attachPhotos: build.mutation(defineCommand(attachPhotos)),
    recoverPhotoPick: build.mutation<void, void>(defineCommand(recoverPhotoPick)),
    removeImage: build.mutation(defineCommand(removeImage)),
    setDiaryLock: build.mutation(defineCommand(setDiaryLock)),
    claimLockOffer: build.mutation<boolean, void>(defineCommand(claimLockOffer)),
  }),
});
