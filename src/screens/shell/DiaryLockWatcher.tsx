import { useNavigationContainerRef } from "expo-router";
import { useEffect, useState } from "react";
import Animated from "react-native-reanimated";

import { listOpenScreens } from "@/components/diary-lock/open-screens";
import { useDiaryLockState } from "@/components/diary-lock/use-diary-lock";
import { COVER_EXIT } from "@/components/overlays/transitions";
import { useServices } from "@/hooks/use-services";
import { defineStyles } from "@/hooks/use-styles";
import { isWithinUnlockScope } from "@/lib/diary/unlock-scope";

function UnlockedDiaryWatcher() {
  const styles = useStyles();
  const { diaryGate, ports } = useServices();
  const navigation = useNavigationContainerRef();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    const stackAtUnlock = listOpenScreens(navigation.getRootState());
    return navigation.addListener("state", () => {
      if (!isWithinUnlockScope(stackAtUnlock, listOpenScreens(navigation.getRootState())))
        diaryGate.lockDiary();
    });
  }, [navigation, diaryGate]);

  useEffect(
    () =>
      ports.lifecycle.subscribe((state) =>
        setIsInBackground(
          (wasInBackground) => state === "background" || (state === "inactive" && wasInBackground),
        ),
      ),
    [ports],
  );

  // On resume, the last frame is visible until JavaScript has checked the timeout.
  return isInBackground ? <Animated.View exiting={COVER_EXIT} style={styles.cover} /> : null;
}

/** Locks the diary when the user leaves the screen that unlocked it. */
export function DiaryLockWatcher() {
  const { diaryGate } = useServices();
  // The gate outlives the navigator, which Android unmounts when it recreates the activity.
  useEffect(() => diaryGate.lockDiary, [diaryGate]);
  return useDiaryLockState() === "unlocked" ? <UnlockedDiaryWatcher /> : null;
}

const useStyles = defineStyles((palette) => ({
  cover: { backgroundColor: palette.page, inset: 0, position: "absolute" },
}));
