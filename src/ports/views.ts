import type { EditorBridge } from "@10play/tentap-editor";
import type { ComponentType } from "react";

/** The banner at the bottom of Today. It renders nothing while offline or after a failed load. */
type AdSlot = ComponentType;

export type DateTimeInputProps = {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onChange(value: string): void;
};

export type EditorHostProps = {
  editor: EditorBridge;
  label: string;
  /** Called when the system has ended the web view's process. */
  onCrash(): void;
};

/** Views that depend on the device. An entry point supplies them. */
export type ViewPorts = {
  /** Makes native dialogs and keyboards follow the app's mode. */
  setNativeMode(mode: "light" | "dark" | "system"): void;
  AdSlot: AdSlot;
  /** The web view that runs the rich text editor's page. */
  EditorHost: ComponentType<EditorHostProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};
