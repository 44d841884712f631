import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { TitleHeader } from "@/components/layout/TitleHeader";
import { defineStyles } from "@/hooks/use-styles";
import { space } from "@/theme/tokens";

type ImportStepLayoutProps = PropsWithChildren<{
  title: string;
  summary: string;
  buttons: ReactNode;
}>;

/** A scrolling step whose buttons stay in view. */
export function ImportStepLayout({ title, summary, buttons, children }: ImportStepLayoutProps) {
  const styles = useStyles();
  return (
    <>
      <TitleHeader title={title} />
      <View style={styles.body}>
        <ScrollBody>
          <ThemedText tone="quietText">{summary}</ThemedText>
          {children}
        </ScrollBody>
      </View>
      <View style={styles.footer}>{buttons}</View>
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  body: { flex: 1 },
  footer: {
    borderColor: palette.hairline,
    borderTopWidth: 1,
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
