import { pressKey, selectSlot, type Key, type Keypad, type Performance } from '@slam/rules';
import { useState } from 'react';

import { useConfirmLineupEffects } from '@/src/advancement/useConfirmLineupEffects';
import { isTemporary } from '@/src/api/request';
import { useIsOffline, useLiveShow, useShow } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import type { Draft } from '@/src/scoring/drafts';
import { lockInputOf, type LockOutcome } from '@/src/scoring/outbox';
import { newDraft, runningMsOf, sheetOf } from '@/src/scoring/sheet';
import { useDraft, useDrafts } from '@/src/scoring/useDrafts';
import { haptics } from '@/src/theme/haptics';

export type ScoreEntry = ReturnType<typeof useScoreEntry>;

/** The state of one performance's score on this device, and all that can be done to it. */
export function useScoreEntry(performance: Performance) {
  const { id, marksTenths, scoreVersion, correcting } = performance;
  const { call, now } = useLiveShow();
  const show = useShow();
  const offline = useIsOffline();
  const { store, outbox } = useDrafts();
  const confirmEffects = useConfirmLineupEffects();
  const { run, busy } = useWrite();
  const announcement = useWrite();
  const stored = useDraft(id);
  // Opened on empty slots, the screen stays so when another device locks, and its own Lock then conflicts.
  const [untouched, setUntouched] = useState(() =>
    stored || marksTenths ? null : newDraft(show, performance),
  );
  const [outcome, setOutcome] = useState<LockOutcome>();

  const draft = stored ?? (marksTenths && untouched) ?? newDraft(show, performance);
  const mode = stored?.state ?? (marksTenths && !untouched ? 'locked' : 'typing');
  const editable = (mode === 'typing' || mode === 'refused') && !busy;
  const sheet = sheetOf(show, performance, draft, now());

  function save(changes: Partial<Draft>) {
    store.getState().save(id, { ...draft, state: 'typing', refusal: undefined, ...changes });
    setUntouched(null);
  }

  function drop() {
    store.getState().remove(id);
    setUntouched(null);
  }

  function type(change: (keypad: Keypad) => Keypad) {
    if (!editable) return;
    // Keys can come faster than renders.
    const { keypad: latest, runningMs } = store.getState().drafts[id] ?? draft;
    const keypad = change(latest === draft.keypad ? sheet.keypad : latest);
    save({ keypad, runningMs: runningMs ?? (marksTenths ? null : runningMsOf(show, performance, now())) });
    if (keypad.refusal) haptics.refusal();
    else haptics.selection();
  }

  /** Tells the other devices. Offline that is passed over, since no result depends on it. */
  function announce(name: 'openCorrection' | 'discardCorrection') {
    if (!offline) void announcement.run(() => call(name, id, {}), isTemporary);
  }

  const lockOn = (baseVersion: number) =>
    run(async () => {
      if (!sheet.marks) return;
      const locked = { ...draft, keypad: sheet.keypad, deductionTenths: sheet.deductionTenths, baseVersion };
      if (!(await confirmEffects('lockScore', id, lockInputOf(locked), 'Lock'))) return;
      setUntouched(null);
      const result = await outbox.lock(id, locked);
      if (result === 'locked') haptics.success();
      else if (result !== 'waiting') haptics.refusal();
      setOutcome(result);
    });

  return {
    mode,
    editable,
    busy,
    sheet,
    refusal: sheet.keypad.refusal ?? draft.refusal,
    /** Whether another device has locked or cleared the score since this draft was begun. */
    overtaken: draft.baseVersion !== scoreVersion,
    hasDraft: stored !== undefined,
    /** Lock was tapped here, and nothing is left to decide. */
    done: outcome === 'locked' || outcome === 'waiting',
    press: (key: Key) => type((keypad) => pressKey(keypad, key)),
    select: (slot: number) => type((keypad) => selectSlot(keypad, slot)),
    setDeduction: (deductionTenths: number) => save({ deductionTenths }),
    lock: () => lockOn(draft.baseVersion),
    replace: () => lockOn(scoreVersion),
    keep() {
      drop();
      setOutcome('locked');
    },
    edit() {
      save({ keypad: selectSlot(sheet.keypad, 0) });
      if (marksTenths) announce('openCorrection');
    },
    discard() {
      drop();
      if (correcting) announce('discardCorrection');
    },
    clear: () =>
      run(async () => {
        const input = { baseVersion: scoreVersion };
        if (!(await confirmEffects('clearScore', id, input, 'Clear score'))) return;
        await call('clearScore', id, input);
        drop();
      }),
  };
}
