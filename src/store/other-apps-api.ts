import { readImportReceipt } from "@/commands/other-apps/receipt-file";

import { api, createQueryFn } from "./api";

export const { useGetLastAppImportQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getLastAppImport: build.query({
      queryFn: createQueryFn(async ({ ports }, _input: void) => {
        const receipt = await readImportReceipt(ports);
        return receipt && { sourceName: receipt.sourceName, importedAt: receipt.importedAt };
      }),
      // The receipt is a file, so no database change invalidates it.
      keepUnusedDataFor: 0,
    }),
  }),
});
