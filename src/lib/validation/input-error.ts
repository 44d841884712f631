import type { ZodType } from "zod";

/** User-facing messages by field path, such as `title` or `subtasks.2.title`. */
export type FieldErrors = Record<string, string>;

/** Input was refused. Unlike other errors, its messages are written for the user. */
export class InputError extends Error {
  override name = "InputError";
  readonly fieldErrors: FieldErrors;

  constructor(fieldErrors: FieldErrors) {
    super(Object.values(fieldErrors)[0]);
    this.fieldErrors = fieldErrors;
  }
}

/** Returns the parsed `input`, or throws an `InputError` with each field's first message. */
export function parseInput<Output>(schema: ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) fieldErrors[issue.path.join(".")] ??= issue.message;
  throw new InputError(fieldErrors);
}
