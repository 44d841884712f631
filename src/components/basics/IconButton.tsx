import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { corner } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const TONES = { plain: "quietText", strong: "text", tinted: "accent", filled: "onAccent" } as const;

type IconButtonProps = {
  icon: IconName;
  label: string;
  variant?: keyof typeof TONES;
  disabled?: boolean;
  onPress(): void;
};

export function IconButton({ icon, label, variant = "plain", disabled, onPress }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={joinStyles(styles, "button", {
        tinted: variant === "tinted",
        filled: variant === "filled",
      })}
    >
      <Icon name={icon} size={24} tone={TONES[variant]} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: { alignItems: "center", borderRadius: corner.round },
  tinted: { backgroundColor: palette.tint },
  filled: { backgroundColor: palette.accent },
}));
