import { useState } from "react";

import { useServices } from "@/hooks/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import type { Entry } from "@/lib/quick-add/entry";
import type { Tag } from "@/lib/tags/tag";
import { tagCommands } from "@/store/tags-api";

type ParserModule = Awaited<ReturnType<typeof importParser>>;

export type EntryParser = {
  members: Tag[];
  parseText(text: string, dismissedKeys?: string[]): Entry;
};

const useLazyTagsQuery = tagCommands.listTags.useLazyQuery;

/** Evaluating chrono-node and the grammar would slow start-up. */
function importParser() {
  return import("@/lib/quick-add/parse-entry");
}

/** `parser` is null until `loadParser` has loaded the grammar, the labels and the members. */
export function useEntryParser() {
  const timeContext = useTimeContext();
  const { errorLog } = useServices();
  const [parserModule, setParserModule] = useState<ParserModule>();
  const [loadLabels, { data: currentLabels }] = useLazyTagsQuery();
  const [loadMembers, { data: currentMembers }] = useLazyTagsQuery();

  function createParser({ parseEntry }: ParserModule, labels: Tag[], members: Tag[]): EntryParser {
    return {
      members,
      parseText: (text, dismissedKeys) =>
        parseEntry(text, { timeContext, labels, members }, dismissedKeys),
    };
  }

  /** Resolves to null if loading fails. */
  function loadParser(): Promise<EntryParser | null> {
    const prefersCache = true;
    return Promise.all([
      importParser(),
      loadLabels("label", prefersCache).unwrap(),
      loadMembers("member", prefersCache).unwrap(),
    ]).then(
      ([loadedModule, labels, members]) => {
        setParserModule(loadedModule);
        return createParser(loadedModule, labels, members);
      },
      (error: unknown) => {
        void errorLog.recordError(error);
        return null;
      },
    );
  }

  const isLoaded = parserModule && currentLabels && currentMembers;
  return {
    parser: isLoaded ? createParser(parserModule, currentLabels, currentMembers) : null,
    loadParser,
  };
}
