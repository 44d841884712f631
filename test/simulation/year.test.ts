import { difference, uniq } from "es-toolkit";

import { generateInteger } from "../support/arbitrary-rules";
import { flushPromises, settleReminders } from "../support/notifications";

import { ACTIONS } from "./actions";
import { addRandomItem } from "./items";
import { dropSilentSnoozes } from "./oracle-changes";
import { listActiveReminders, listNextFirings, MINUTE_MS } from "./oracle-firings";
import { createPhone } from "./phone";
import { createRandom } from "./random";

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const REMINDER_COUNT = 200;
const QUEUE_LIMIT = 50;
const START = { now: "2027-01-01T08:00", timeZone: "America/New_York" };
const END = Date.parse("2028-01-02");
/** The app is closed for up to one of these. The longest outlasts the queue. */
const MAX_CLOSED_MINUTES = [5, 30, 600, 3000, 4500, 9000];

// The run takes several times longer than usual on a busy machine.
jest.setTimeout(600_000);

async function topUpReminders(simulation) {
  while (listActiveReminders(simulation.world).length < REMINDER_COUNT)
    await addRandomItem(simulation);
}

/** One use of the app, sometimes with a failing scheduler. It ends with a successful refill. */
async function runAction(simulation, action) {
  const { world, phone, random } = simulation;
  phone.failurePercentage = random.hasChance(15) ? 30 : 0;
  phone.hasReadQueue = false;
  await action(simulation);
  await flushPromises();
  dropSilentSnoozes(world);
  await topUpReminders(simulation);
  await flushPromises();

  phone.failurePercentage = 0;
  // A change has to refill the queue by itself.
  const needsRefill = !phone.hasReadQueue || phone.services.reminderReconciler.getStatus().hasError;
  if (needsRefill) await settleReminders(phone.services);
}

/** Any of the firings that tie for the last slot can fill it, so `expected` can exceed the limit. */
function expectFirings(actual, expected, step) {
  const keys = actual.map(({ key }) => key);
  expect({
    step,
    instants: actual.map(({ fireAt }) => fireAt),
    unexpected: difference(
      keys,
      expected.map(({ key }) => key),
    ),
    duplicateCount: keys.length - uniq(keys).length,
  }).toEqual({
    step,
    instants: expected.slice(0, QUEUE_LIMIT).map(({ fireAt }) => fireAt),
    unexpected: [],
    duplicateCount: 0,
  });
}

test(`over a year with seed ${SEED}, exactly the earliest 50 firings of each refill arrive`, async () => {
  const random = createRandom(SEED);
  const phone = createPhone(START, random);
  const world = { now: phone.ports.clock.now(), timeZone: START.timeZone, items: [] };
  const simulation = { random, phone, world, completedTasks: [] };
  // Failed runs are quick, and the first refill has to recover from them.
  phone.failurePercentage = 100;
  await topUpReminders(simulation);
  await flushPromises();

  let arrivalCount = 0;
  while (world.now < END) {
    const action = random.pickOne(ACTIONS);
    const step = `${action.name} at ${new Date(world.now).toISOString()}`;
    await runAction(simulation, action);
    const expected = listNextFirings(world, QUEUE_LIMIT);
    expectFirings(phone.listPending(), expected, step);

    const closedMs =
      random.draw(generateInteger(1, random.pickOne(MAX_CLOSED_MINUTES))) * MINUTE_MS;
    world.now += closedMs;
    const arrivals = phone.passTime(closedMs);
    expectFirings(
      arrivals,
      expected.filter(({ fireAt }) => fireAt <= world.now),
      step,
    );
    arrivalCount += arrivals.length;
  }

  expect(phone.maxPendingCount).toBe(QUEUE_LIMIT);
  expect(arrivalCount).toBeGreaterThan(3000);
});
