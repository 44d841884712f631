import { parseWidgetSnapshot } from "@/lib/widgets/snapshot";
import type { Services } from "@/services";

import shortcuts from "../../plugins/launcher-shortcuts.json";
import { useDeviceValue } from "../device-state";
import { previewLauncherShortcuts } from "../ports/launcher-shortcuts";

import { Disclosure } from "./Disclosure";
import { SimulatedWidget } from "./SimulatedWidget";

function SnapshotView({ services }: { services: Services }) {
  const snapshotJson = useDeviceValue("widgetSnapshotJson");
  if (snapshotJson === null) return null;
  const snapshot = parseWidgetSnapshot(snapshotJson);
  return (
    <>
      <SimulatedWidget services={services} snapshot={snapshot} timeline={snapshot.tasks} />
      <SimulatedWidget services={services} snapshot={snapshot} timeline={snapshot.reminders} />
      <Disclosure summary="Snapshot JSON">
        <pre>{JSON.stringify(snapshot, null, 2)}</pre>
      </Disclosure>
    </>
  );
}

export function HomeScreenControls({ services }: { services: Services }) {
  return (
    <fieldset>
      <legend>Home screen</legend>
      <Disclosure summary="Widgets">
        <SnapshotView services={services} />
      </Disclosure>
      <Disclosure summary="Launcher shortcuts">
        {shortcuts.map(({ id, title, path }) => (
          <button key={id} onClick={() => previewLauncherShortcuts.emit(path)}>
            {title}
          </button>
        ))}
      </Disclosure>
    </fieldset>
  );
}
