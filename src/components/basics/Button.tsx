import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { corner, space } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

const TONES = { filled: "onAccent", tinted: "accent", plain: "accent", danger: "danger" } as const;

export type ButtonVariant = keyof typeof TONES;

type ButtonProps = {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  disabled?: boolean;
  onPress(): void;
};

export function Button({ label, icon, variant = "plain", disabled, onPress }: ButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={joinStyles(styles, "button", {
        filled: variant === "filled",
        tinted: variant === "tinted",
      })}
    >
      {icon && <Icon name={icon} size={20} tone={TONES[variant]} />}
      <ThemedText style={styles.label} tone={TONES[variant]} variant="item">
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    alignItems: "center",
    borderRadius: corner.round,
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  filled: { backgroundColor: palette.accent },
  tinted: { backgroundColor: palette.tint },
  label: { flexShrink: 1, textAlign: "center" },
}));
