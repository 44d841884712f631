import { t } from "@lingui/core/macro";
import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

import { defineStyles } from "@/hooks/use-styles";
import { coalesceRuns } from "@/lib/async/coalesce-runs";
import { corner, space } from "@/theme/tokens";

import { Icon } from "../basics/Icon";
import { IconButton } from "../basics/IconButton";

import { TextField } from "./TextField";

const DEBOUNCE_MS = 200;

type SearchFieldProps = {
  label: string;
  autoFocus?: boolean;
  /** Called with the trimmed text once typing has stopped. */
  onSearch(query: string): void;
  /** Called during the debounce, one call at a time, to load the results before they are shown. */
  onPrefetch?(query: string): Promise<unknown>;
};

export function SearchField({ label, autoFocus, onSearch, onPrefetch }: SearchFieldProps) {
  const styles = useStyles();
  const [text, setText] = useState("");
  const [runLatestJob] = useState(() => coalesceRuns((job: () => Promise<unknown>) => job()));

  function changeText(nextText: string) {
    setText(nextText);
    const query = nextText.trim();
    if (onPrefetch && query !== "") void runLatestJob(() => onPrefetch(query));
  }

  const handleTimeout = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View style={styles.box}>
      <Icon name="search-outline" size={19} />
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        label={label}
        onChangeText={changeText}
        style={styles.input}
        value={text}
      />
      {text !== "" && (
        <IconButton icon="close" label={t`Clear search`} onPress={() => setText("")} />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  box: {
    alignItems: "center",
    backgroundColor: palette.well,
    borderColor: palette.hairline,
    borderRadius: corner.md,
    borderWidth: 1,
    flexDirection: "row",
    gap: space.sm,
    marginBottom: space.xs,
    paddingStart: space.md,
  },
  input: { flex: 1 },
}));
