import { t } from "@lingui/core/macro";
import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";

import type { FieldErrors } from "@/lib/validation/input-error";
import type { JobError } from "@/store/api";

import { useAppDispatch } from "./use-store";
import { useToast } from "./use-toast";

export type CommandEndpoint<Input, Output> = {
  initiate(
    input: Input,
    options: object,
  ): ThunkAction<{ unwrap(): Promise<Output> }, unknown, unknown, UnknownAction>;
};

type CommandResult<Output> = { ok: true; value: Output } | { ok: false };

/**
 * Returns a function that runs the command and shows its failure. Refused input goes to
 * `onInvalid` if given, otherwise to a toast.
 */
export function useCommand<Input, Output>(
  endpoint: CommandEndpoint<Input, Output>,
  onInvalid?: (fieldErrors: FieldErrors) => void,
) {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  function showFailure({ fieldErrors }: JobError): CommandResult<Output> {
    if (fieldErrors && onInvalid) {
      onInvalid(fieldErrors);
    } else {
      const message = Object.values(fieldErrors ?? {})[0] ?? t`Couldn't save — try again`;
      showToast({ message, isError: true });
    }
    return { ok: false };
  }

  // Untracked, so the store keeps no copy of the input or the result.
  return (input: Input) =>
    dispatch(endpoint.initiate(input, { track: false }))
      .unwrap()
      .then((value): CommandResult<Output> => ({ ok: true, value }), showFailure);
}
