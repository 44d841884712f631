import type { ComponentType } from "react";

/** The banner at the bottom of Today. It renders nothing while offline or after a failed load. */
export type AdSlot = ComponentType;

export type DateTimeInputProps = {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onChange(value: string): void;
};

/** Views that depend on the device. An entry point supplies them. */
export type ViewPorts = {
  AdSlot: AdSlot;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};
