import type { DisplayState } from '../records';

export type Timer = Pick<DisplayState, 'timerLimitSec' | 'timerStartedAt' | 'timerElapsedMs'>;

/** `now` is always by the server's clock. */
export function elapsedMs(timer: Timer, now: number): number {
  return timer.timerElapsedMs + (timer.timerStartedAt === null ? 0 : Math.max(0, now - timer.timerStartedAt));
}

/** Rounded up, so 0:00 shows for exactly one second. Negative is overtime. */
export function remainingSec(timer: Timer, now: number): number {
  return timer.timerLimitSec - Math.floor(elapsedMs(timer, now) / 1000);
}

/** How long the clock face stays as it is; null while the timer stands still. */
export function msUntilNextSecond(timer: Timer, now: number): number | null {
  return timer.timerStartedAt === null ? null : 1000 - (elapsedMs(timer, now) % 1000);
}

export function formatClock(seconds: number): string {
  const whole = Math.abs(seconds);
  return `${seconds < 0 ? '−' : ''}${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function stoppedAt(timerElapsedMs: number) {
  return { timerStartedAt: null, timerElapsedMs, timerElapsedSec: Math.floor(timerElapsedMs / 1000) };
}

export function paused(timer: Timer, now: number) {
  return stoppedAt(elapsedMs(timer, now));
}

export function hasTime(timer: Timer): boolean {
  return timer.timerStartedAt !== null || timer.timerElapsedMs > 0;
}
