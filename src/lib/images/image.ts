import { t } from "@lingui/core/macro";
import * as z from "zod";

import { idSchema, instantSchema } from "../validation/fields";

export const imageSchema = z.object({
  id: idSchema,
  /** A name inside the image directory. The directory's own path changes when iOS updates the app. */
  fileName: z.string().regex(/^\w[\w.-]{0,99}$/, {
    error: () => t`An image name must be a plain file name, without a path.`,
  }),
  width: z.int().positive(),
  height: z.int().positive(),
  createdAt: instantSchema,
});

export type ImageOwner = { type: "note" | "diary"; id: string };
export type StoredImage = z.output<typeof imageSchema>;
