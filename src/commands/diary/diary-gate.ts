import { t } from "@lingui/core/macro";

import type { Database } from "@/db/database";
import type { DiaryReader } from "@/db/diary/diary-reader";
import { selectSettings } from "@/db/queries/settings";
import { createEmitter } from "@/lib/async/emitter";
import type { Ports } from "@/ports";

import type { ErrorLog } from "../error-log";

const BACKGROUND_TIMEOUT_MS = 60_000;

/** `unknown` lasts until the setting has been read, and counts as locked. */
export type DiaryLockState = "unknown" | "off" | "locked" | "unlocked";
export type UnlockResult = "open" | "refused" | "noPasscode";
export type DiaryGate = ReturnType<typeof createDiaryGate>;

export class DiaryLockedError extends Error {
  override name = "DiaryLockedError";
}

export function createDiaryGate(
  { deviceLock, clock, lifecycle }: Ports,
  database: Database,
  errorLog: ErrorLog,
) {
  const changes = createEmitter<DiaryLockState>();
  let state: DiaryLockState = "unknown";
  let activePrompt: Promise<UnlockResult> | null = null;
  let backgroundedAt: ReturnType<typeof readClocks> | null = null;

  const readClocks = () => ({ wall: clock.now(), monotonic: clock.getMonotonicTime() });

  function setState(nextState: DiaryLockState) {
    if (nextState === state) return;
    if (state === "unlocked" || nextState === "unlocked") {
      deviceLock.setScreenProtected(nextState === "unlocked").catch(errorLog.recordError);
    }
    state = nextState;
    changes.emit(state);
  }

  const isOpen = () => state === "off" || state === "unlocked";

  async function loadSetting() {
    const { diaryLock } = await database.read(selectSettings);
    if (!diaryLock) setState("off");
    else if (state !== "unlocked") setState("locked");
  }

  function lockDiary() {
    if (state === "unlocked") setState("locked");
  }

  async function runPrompt(): Promise<UnlockResult> {
    if (!(await deviceLock.isAvailable())) return "noPasscode";
    if (!(await deviceLock.authenticate(t`Unlock your diary`))) return "refused";
    // Android's prompt sends the app to the background too, which must not count as an absence.
    backgroundedAt &&= readClocks();
    setState("unlocked");
    return "open";
  }

  /** Prompts whatever the state. Overlapping calls share one prompt. */
  function authenticateUser(): Promise<UnlockResult> {
    activePrompt ??= runPrompt().finally(() => {
      activePrompt = null;
    });
    return activePrompt;
  }

  async function assertOpen() {
    if (state === "unknown") await loadSetting();
    if (!isOpen()) throw new DiaryLockedError("The diary gate is locked.");
  }

  database.subscribe((kinds) => {
    if (kinds.includes("settings")) loadSetting().catch(errorLog.recordError);
  });

  lifecycle.subscribe((lifecycleState) => {
    if (lifecycleState === "background") backgroundedAt ??= readClocks();
    if (lifecycleState !== "active" || backgroundedAt === null) return;

    // The wall clock can be set back, and the monotonic one can pause while the device sleeps.
    const wallMs = clock.now() - backgroundedAt.wall;
    const monotonicMs = clock.getMonotonicTime() - backgroundedAt.monotonic;
    backgroundedAt = null;
    if (wallMs < 0 || Math.max(wallMs, monotonicMs) >= BACKGROUND_TIMEOUT_MS) lockDiary();
  });

  return {
    getState: () => state,
    isOpen,
    subscribe: changes.subscribe,
    loadSetting,
    lockDiary,
    authenticateUser,
    /** Throws `DiaryLockedError` unless the lock is off or unlocked. */
    assertOpen,

    /** Prompts only if the diary is locked. */
    async unlockDiary(): Promise<UnlockResult> {
      if (state === "unknown") await loadSetting();
      return isOpen() ? "open" : authenticateUser();
    },

    /** The only source of a `DiaryReader`. A result is discarded if the gate closes meanwhile. */
    async read<Result>(job: (reader: DiaryReader) => Promise<Result>): Promise<Result> {
      await assertOpen();
      const result = await database.read((reader) => job(reader as DiaryReader));
      await assertOpen();
      return result;
    },
  };
}
