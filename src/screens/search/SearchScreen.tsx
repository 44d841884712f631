import { t } from "@lingui/core/macro";
import { Fragment, useState } from "react";

import { Button } from "@/components/basics/Button";
import { UnlockDiaryRow } from "@/components/diary-lock/UnlockDiaryRow";
import { useIsDiaryOpen } from "@/components/diary-lock/use-diary-lock";
import { SearchField } from "@/components/forms/SearchField";
import { EmptyState } from "@/components/layout/EmptyState";
import { Gutter } from "@/components/layout/Gutter";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { TopBar } from "@/components/layout/TopBar";

import { SearchHitRow } from "./SearchHitRow";
import { usePrefetchSearchGroups, useSearchGroups } from "./use-search-groups";

function SearchResults({ query }: { query: string }) {
  const groups = useSearchGroups(query);
  if (groups.every(({ result }) => result.data?.length === 0)) {
    return <EmptyState icon="search-outline" message={t`Nothing matches. Try fewer letters.`} />;
  }
  return groups.map(({ title, result, hits, showMore }) => (
    <Fragment key={title}>
      {hits.length > 0 && <SectionHeading title={title} />}
      {hits.map((hit) => (
        <SearchHitRow hit={hit} key={hit.key} query={query} />
      ))}
      {showMore && <Button label={t`More in ${title}`} onPress={showMore} />}
      <LoadFailure query={result} />
    </Fragment>
  ));
}

export function SearchScreen() {
  const [query, setQuery] = useState("");
  const isDiaryOpen = useIsDiaryOpen();
  const prefetchGroups = usePrefetchSearchGroups();
  return (
    <Screen>
      <TopBar title={t`Search`} />
      <Gutter>
        <SearchField
          autoFocus
          label={t`Search everything`}
          onPrefetch={prefetchGroups}
          onSearch={setQuery}
        />
      </Gutter>
      <ScrollBody>
        {query === "" ? (
          <EmptyState
            icon="search-outline"
            message={t`Find tasks, events, goals, habits, notes and diary entries.`}
          />
        ) : (
          // The key discards the diary hits that the query hook keeps as its previous result.
          <SearchResults key={String(isDiaryOpen)} query={query} />
        )}
        {!isDiaryOpen && <UnlockDiaryRow />}
      </ScrollBody>
    </Screen>
  );
}
