import { storeImage } from "@/commands/images/store-image";
import { insertDataset } from "@/db/writes/dataset";
import { createEmptyDataset } from "@/lib/dataset/dataset";
import { addCalendarDays, addCalendarMonths, DAY_MS } from "@/lib/date/calendar-date";
import { readTimeContext } from "@/lib/date/time-context";
import { roundMood } from "@/lib/diary/mood";
import type { Note } from "@/lib/notes/note";
import type { Services } from "@/services";

import { ensureTag } from "./tags";

const LANDSCAPE_URI = `data:image/svg+xml,${encodeURIComponent(`
  <svg xmlns="http://www.w3.org/2000/svg" width="900" height="600">
    <path d="M0 0h900v600H0z" fill="#bfd7e4"/><circle cx="690" cy="130" r="60" fill="#fbf2cb"/>
    <path d="M0 330Q300 160 900 300v300H0z" fill="#7fa48b"/><path d="M0 480Q500 470 900 370v230H0z" fill="#4e7861"/>
  </svg>`)}`;

const ENTRY_BODIES = [
  "<p><strong>Long walk by the reservoir.</strong> Frost on everything.</p>",
  "<p>Back at work. Slow start, but the report is nearly there.</p>",
  "<p>Pancakes, then a board game that <em>nobody</em> won.</p>",
  "<p>Rain all day. Finished the book.</p>",
  "<p>Called Gran. She has taken up the ukulele.</p>",
];
const DIARY_DAY_COUNT = 150;

export async function addSampleWriting(services: Services) {
  const { createId, clock } = services.ports;
  const { now, today } = readTimeContext(clock);
  const work = await ensureTag(services, "category", "Work");
  const home = await ensureTag(services, "category", "Home");
  const dataset = createEmptyDataset();

  function createRecord(daysAgo: number) {
    const createdAt = now - daysAgo * DAY_MS;
    return { id: createId(), imageIds: [], createdAt, updatedAt: createdAt, deletedAt: null };
  }

  const notes: Pick<Note, "title" | "bodyHtml" | "colour" | "categoryId">[] = [
    {
      title: "Meeting recap",
      colour: "green",
      categoryId: work,
      bodyHtml:
        "<h2>Decisions</h2><p>Launch moves to March. <b>Budget is agreed.</b></p><ul><li>Draft the plan by Friday</li></ul>",
    },
    {
      title: "Lisbon",
      colour: "blue",
      categoryId: null,
      bodyHtml: "Tram 28 early, before the queues.",
    },
    {
      title: "Gift ideas",
      colour: "purple",
      categoryId: null,
      bodyHtml: "<ul><li>Seed kit<li>Wool socks<li>Star map</ul>",
    },
    {
      title: "Lentil soup",
      colour: "yellow",
      categoryId: home,
      bodyHtml: "Onion, two carrots, cumin. Simmer for 25 minutes and finish with lemon.",
    },
    { title: "Boiler", colour: "plain", categoryId: home, bodyHtml: "Serviced in October." },
  ];
  dataset.notes = notes.map((note, index) => ({
    ...createRecord(index),
    ...note,
    pinned: index === 0,
  }));

  for (let daysAgo = 1; daysAgo <= DIARY_DAY_COUNT; daysAgo += 1) {
    if (daysAgo % 11 === 0) continue;
    dataset.diaryEntries.push({
      ...createRecord(daysAgo),
      date: addCalendarDays(today, -daysAgo),
      bodyHtml: ENTRY_BODIES[(daysAgo - 1) % ENTRY_BODIES.length] ?? "",
      mood: roundMood(3.4 + 1.1 * Math.cos(daysAgo / 4) + 0.8 * Math.sin(daysAgo * 1.7)),
    });
  }
  dataset.diaryEntries.push({
    ...createRecord(365),
    date: addCalendarMonths(today, -12),
    bodyHtml: "First morning in the new flat.",
    mood: 5,
  });

  await services.runFileJob(async () => {
    for (const owner of [dataset.notes[1], dataset.diaryEntries[0]]) {
      const image = await storeImage(services, LANDSCAPE_URI);
      if (!image) continue;
      dataset.images.push(image);
      owner?.imageIds.push(image.id);
    }
    await services.database.write((transaction) => insertDataset(transaction, dataset));
  });
}
