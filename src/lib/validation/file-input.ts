import { InputError } from "./input-error";

export const MEGABYTE = 1024 ** 2;
export const GIGABYTE = 1024 ** 3;

export function createFileError(message: string): InputError {
  return new InputError({ file: message });
}
