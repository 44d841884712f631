import { useIsFocused } from "expo-router";
import { useState } from "react";

/**
 * Increases each time the screen regains focus. As a key, it reloads an editor whose record may
 * have been edited on a screen above it, so that stale text is never saved over newer text.
 */
export function useFocusCount(): number {
  const isFocused = useIsFocused();
  const [state, setState] = useState({ isFocused: true, count: 0 });
  if (isFocused !== state.isFocused)
    setState({ isFocused, count: state.count + Number(isFocused) });
  return state.count;
}
