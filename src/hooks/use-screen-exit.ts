import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

/** A screen opened by a link may have no history behind it. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/**
 * While `isGuarded`, every way of leaving the screen waits for `confirmExit`. Returns a function
 * that leaves without asking.
 */
export function useScreenExit(isGuarded: boolean, confirmExit: () => Promise<boolean>) {
  const navigation = useNavigation();
  const isConfirmedRef = useRef(false);

  const isConfirmingRef = useRef(false);

  usePreventRemove(isGuarded, async ({ data }) => {
    // A second Back while the first is pending must not pop a second screen.
    if (isConfirmingRef.current) return;
    isConfirmingRef.current = true;
    const mayExit = isConfirmedRef.current || (await confirmExit());
    isConfirmingRef.current = false;
    if (mayExit) navigation.dispatch(data.action);
  });

  return (navigate: () => void = navigateBack) => {
    // A double tap on Save must not pop two screens.
    if (isConfirmedRef.current) return;
    isConfirmedRef.current = true;
    navigate();
  };
}
