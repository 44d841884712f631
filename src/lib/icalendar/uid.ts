import { idSchema } from "../validation/fields";

const UID_SUFFIX = "@do-list-diary";

export function formatUid(id: string): string {
  return id + UID_SUFFIX;
}

/** Returns the item's id if this app exported `uid`, otherwise null. */
export function parseOwnUid(uid: string): string | null {
  if (!uid.endsWith(UID_SUFFIX)) return null;
  return idSchema.safeParse(uid.slice(0, -UID_SUFFIX.length)).data ?? null;
}
