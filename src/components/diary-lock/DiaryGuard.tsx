import { t } from "@lingui/core/macro";
import { useIsFocused, useNavigation } from "expo-router";
import { type PropsWithChildren, useEffect } from "react";

import { useServices } from "@/hooks/use-services";
import { useCanAuthenticateQuery } from "@/store/writing-api";

import { Button } from "../basics/Button";
import { EmptyState } from "../layout/EmptyState";
import { Screen } from "../layout/Screen";
import { TabHeader } from "../layout/TabHeader";
import { TopBar } from "../layout/TopBar";

import { getNoPasscodeMessage, useDiaryLockState, useIsDiaryOpen } from "./use-diary-lock";

type DiaryGuardProps = PropsWithChildren<{ isTab?: boolean; skipsPrompt?: boolean }>;

/** Mounts `children` only while the diary is open. It prompts once each time it appears locked. */
export function DiaryGuard({ isTab, skipsPrompt, children }: DiaryGuardProps) {
  const { diaryGate, errorLog } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOpen = useIsDiaryOpen();
  const isLocked = useDiaryLockState() === "locked";
  const { data: canAuthenticate } = useCanAuthenticateQuery(undefined, {
    skip: !isLocked || !isFocused,
    refetchOnMountOrArgChange: true,
  });

  const shouldPrompt = isLocked && isFocused && !skipsPrompt;
  useEffect(() => {
    // Leaving the screen locks the diary, possibly before `isFocused` has updated.
    if (shouldPrompt && navigation.isFocused()) diaryGate.unlockDiary().catch(errorLog.recordError);
  }, [shouldPrompt, navigation, diaryGate, errorLog]);

  if (isOpen) return children;
  return (
    <Screen isTab={isTab}>
      {isTab ? (
        <TabHeader subtitle={isLocked ? t`Locked` : ""} title={t`Diary`} />
      ) : (
        <TopBar title={t`Diary`} />
      )}
      {isLocked && (
        <EmptyState
          icon="lock-closed-outline"
          message={canAuthenticate === false ? getNoPasscodeMessage() : t`Your diary is locked.`}
        >
          {canAuthenticate !== false && (
            <Button label={t`Unlock diary`} onPress={diaryGate.unlockDiary} variant="filled" />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
