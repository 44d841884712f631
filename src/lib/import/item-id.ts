import { parse, v5 } from "uuid";

// Changing the namespace would make every earlier import look new.
const NAMESPACE = parse("6f0c2d4e-8b1a-4c57-9e33-5a7d1b90c2f8");

export function hashToId(text: string): string {
  return v5(text, NAMESPACE);
}

/** Items with equal keys are numbered, so they all get an id, and the same ids on every import. */
export function createItemIdFactory() {
  const countByKey = new Map<string, number>();
  return (...keyParts: unknown[]): string => {
    const key = JSON.stringify(keyParts);
    const count = (countByKey.get(key) ?? 0) + 1;
    countByKey.set(key, count);
    return hashToId(`${key}${count}`);
  };
}
