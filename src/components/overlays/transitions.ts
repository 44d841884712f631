import { FadeIn, FadeInDown, FadeOut, FadeOutDown } from "react-native-reanimated";

import { motion } from "@/theme/tokens";

// Reanimated skips these when the system's Reduce Motion setting is on.
export const FADE = {
  entering: FadeIn.duration(motion.enterMs),
  exiting: FadeOut.duration(motion.exitMs),
};
export const RISE = {
  entering: FadeInDown.duration(motion.enterMs),
  exiting: FadeOutDown.duration(motion.exitMs),
};

/** For a cover that must outlast the exit of the overlays beneath it. */
export const COVER_EXIT = FadeOut.delay(motion.exitMs).duration(motion.exitMs);
