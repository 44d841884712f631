import { attempt, uniq } from "es-toolkit";
import ICAL from "ical.js";

const BOUNDARY = /^(BEGIN|END):(VEVENT|VTODO|VJOURNAL|VTIMEZONE)[ \t]*$/gim;

export type ComponentText = { name: string; text: string };

/** Each component is parsed separately, so that a malformed one does not fail the whole file. */
export function splitComponents(calendarText: string): ComponentText[] {
  const boundaries = [...calendarText.matchAll(BOUNDARY)];
  return boundaries.flatMap(({ 0: line, 1: keyword = "", 2: name = "", index }, boundaryIndex) => {
    if (keyword.toUpperCase() === "END") return [];
    const body = calendarText.slice(index + line.length, boundaries[boundaryIndex + 1]?.index);
    return { name: name.toLowerCase(), text: `BEGIN:${name}${body}END:${name}` };
  });
}

/** Returns null if the component is malformed. */
export function parseComponent({ name, text }: ComponentText): ICAL.Component | null {
  // ical.js expands a zone's rules from as early as 1601, which only a yearly rule finishes quickly.
  if (name === "vtimezone" && /FREQ=(?!YEARLY)/i.test(text)) return null;
  // ical.js throws on an invalid rule. Renamed, an item's rule stays text for `parseRrule`.
  const source =
    name === "vtimezone" ? text : text.replace(/^(RRULE|EXRULE)(;[^:\n]*)?:/gim, "X-$1:");
  const [, component] = attempt(() =>
    ICAL.Component.fromString(source.replace(/^(BEGIN:\w+)[ \t]+$/gim, "$1")),
  );
  return component;
}

/** Returns the unescaped values. ical.js's typed getters throw on a malformed date. */
export function listPropertyValues(property: ICAL.Property): string[] {
  return (property.toJSON() as unknown[]).slice(3).map((value) => String(value).trim());
}

export function listTexts(component: ICAL.Component, name: string): string[] {
  return component.getAllProperties(name).flatMap(listPropertyValues);
}

/** Returns "" if the property is absent. */
export function getText(component: ICAL.Component, name: string): string {
  return listTexts(component, name)[0] ?? "";
}

/** Several rules are joined into a text that `parseRrule` rejects. */
export function getRuleText(component: ICAL.Component): string {
  const exclusions = listTexts(component, "x-exrule").map((text) => `EXRULE:${text}`);
  return uniq([...listTexts(component, "x-rrule"), ...exclusions]).join("; ");
}

export function isCancelled(component: ICAL.Component): boolean {
  return getText(component, "status").toUpperCase() === "CANCELLED";
}
