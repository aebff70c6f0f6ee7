import type { OvertimeRule, Round } from '../records';

export const OVERTIME_PRESETS: readonly { label: string; rule: OvertimeRule | null }[] = [
  { label: 'None', rule: null },
  { label: '10 s grace, then 0.5 per 10 s', rule: { graceSec: 10, stepSec: 10, stepTenths: 5 } },
  { label: 'No grace, 1.0 per 30 s', rule: { graceSec: 0, stepSec: 30, stepTenths: 10 } },
];

/** What the round's overtime rule takes off for a performance of this length. Each started step counts. */
export function proposedDeduction(
  round: Pick<Round, 'timeLimitSec' | 'overtime'>,
  elapsedMs: number | null,
): number {
  if (!round.overtime || elapsedMs === null) return 0;
  const { graceSec, stepSec, stepTenths } = round.overtime;
  const overMs = elapsedMs - (round.timeLimitSec + graceSec) * 1000;
  return overMs > 0 ? Math.ceil(overMs / (stepSec * 1000)) * stepTenths : 0;
}
