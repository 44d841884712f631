import { type DeviceState, updateDeviceState, useDeviceValue } from "../device-state";

type BooleanKey = {
  [Key in keyof DeviceState]: DeviceState[Key] extends boolean ? Key : never;
}[keyof DeviceState];

export function DeviceCheckbox({ name, label }: { name: BooleanKey; label: string }) {
  return (
    <label>
      <input
        checked={useDeviceValue(name)}
        onChange={(event) => updateDeviceState({ [name]: event.target.checked })}
        type="checkbox"
      />
      {label}
    </label>
  );
}
