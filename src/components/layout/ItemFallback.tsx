import { t } from "@lingui/core/macro";

import { EmptyState } from "./EmptyState";
import { LoadFailure, type QueryStatus } from "./LoadFailure";
import { Screen } from "./Screen";
import { TopBar } from "./TopBar";

type ItemFallbackProps = { title: string; query: QueryStatus & { currentData?: unknown } };

/** An item's screen while the item is loading, failed to load, or does not exist. */
export function ItemFallback({ title, query }: ItemFallbackProps) {
  return (
    <Screen>
      <TopBar title={title} />
      <LoadFailure query={query} />
      {query.currentData === null && (
        <EmptyState
          icon="trash-outline"
          message={t`This item is no longer here. It may have been deleted.`}
        />
      )}
    </Screen>
  );
}
