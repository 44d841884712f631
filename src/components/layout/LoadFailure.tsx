import { t } from "@lingui/core/macro";

import { Button } from "../basics/Button";

import { EmptyState } from "./EmptyState";

export type QueryStatus = { isError: boolean; refetch(): unknown };

/** Renders nothing unless `query` failed. */
export function LoadFailure({ query }: { query: QueryStatus }) {
  if (!query.isError) return null;
  return (
    <EmptyState icon="alert-circle-outline" message={t`Couldn't load this.`}>
      <Button label={t`Try again`} onPress={query.refetch} variant="tinted" />
    </EmptyState>
  );
}
