import type { Performance, Score } from '../records';

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The slots of one highest and one lowest mark. They are two slots even when all marks are equal. */
export function struckSlots(marksTenths: readonly number[], strikeScoring: boolean): number[] {
  if (!strikeScoring) return [];
  return [marksTenths.indexOf(Math.max(...marksTenths)), marksTenths.lastIndexOf(Math.min(...marksTenths))];
}

export function totalOf(marksTenths: readonly number[], strikeScoring: boolean, deductionTenths = 0): number {
  const struck = struckSlots(marksTenths, strikeScoring);
  return Math.max(0, sum(marksTenths.filter((_, slot) => !struck.includes(slot))) - deductionTenths);
}

/** A performance's marks as one record per juror. */
export function scoresOf({ id, marksTenths, correcting, lockedAt }: Performance): Score[] {
  return (marksTenths ?? []).map((tenths, slot) => ({
    performanceId: id,
    juror: slot + 1,
    value: tenths / 10,
    state: correcting ? 'draft' : 'locked',
    lockedAt,
  }));
}
