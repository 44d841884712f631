import "./simulated-widget.css";

import { handleWidgetTick } from "@/headless/widget-tasks";
import type { WidgetColours, WidgetSnapshot, WidgetTimeline } from "@/lib/widgets/snapshot";
import { getCurrentEntry } from "@/lib/widgets/timeline";
import type { Services } from "@/services";
import { type Href, router } from "expo-router";
import { useSyncExternalStore } from "react";

import { updateDeviceState } from "../device-state";
import { previewClock } from "../ports/clock";

type SimulatedWidgetProps = {
  services: Services;
  snapshot: WidgetSnapshot;
  timeline: WidgetTimeline;
};

function openPath(path: string) {
  updateDeviceState({ isInBackground: false });
  router.navigate(path as Href);
}

function showMessage(message: string) {
  window.alert(message);
}

/** Follows its timeline as an iOS widget does, and ticks tasks as an Android widget does. */
export function SimulatedWidget({ services, snapshot, timeline }: SimulatedWidgetProps) {
  const { subtitle, addLink, rows, emptyText } = useSyncExternalStore(previewClock.subscribe, () =>
    getCurrentEntry(timeline, previewClock.now()),
  );
  const getColour = (name: keyof WidgetColours) =>
    `light-dark(${snapshot.light[name]}, ${snapshot.dark[name]})`;

  return (
    <section
      aria-label={`${timeline.title} widget`}
      className="widget"
      style={{ background: getColour("card"), color: getColour("text") }}
    >
      <header>
        <span>
          <b>{timeline.title}</b> {subtitle}
        </span>
        {addLink && (
          <button
            aria-label={addLink.label}
            onClick={() => openPath(addLink.path)}
            style={{ background: getColour("tint"), color: getColour("accent") }}
          >
            +
          </button>
        )}
      </header>
      {rows.length === 0 && <p style={{ color: getColour("quietText") }}>{emptyText}</p>}
      <ul>
        {rows.map(({ title, detail, link, task }, index) => (
          <li key={index} style={{ color: getColour(task?.isOverdue ? "danger" : "text") }}>
            {task && (
              <button
                aria-label={task.completeLink.label}
                className="widget-tick"
                onClick={() => handleWidgetTick(services, task.id, { openPath, showMessage })}
              />
            )}
            <button aria-label={link.label} onClick={() => openPath(link.path)}>
              {title} <small>{detail}</small>
            </button>
          </li>
        ))}
      </ul>
    </section>
  );
}
