import type { Performance, Round, Show } from '../records';
import { competing, followUpOf, hasResult, hasResults, runningRound } from './lookup';

function lastEnded(rounds: Round[]): Round | undefined {
  return rounds
    .filter((round) => round.status === 'ended')
    .sort((a, b) => (a.endedAt ?? 0) - (b.endedAt ?? 0))
    .at(-1);
}

function awaitsAdvancement(show: Show, round: Round): boolean {
  if (followUpOf(show, round)) return false;
  return round.standings.some(({ outcome }) => outcome === 'advances' || outcome === 'undecided');
}

export type GoLiveTarget = { step: 'resume' | 'advancement' | 'start' | 'review'; round: Round };

/** Where the evening stands. Its round is the one that Live control shows, on every device. */
export function goLiveTarget(show: Show): GoLiveTarget | null {
  const running = runningRound(show);
  if (running) return { step: 'resume', round: running };
  const ended = lastEnded(show.rounds);
  if (ended && awaitsAdvancement(show, ended)) return { step: 'advancement', round: ended };
  const pending = show.rounds.filter((round) => round.status === 'pending');
  const next = pending.find((round) => round.position > (ended?.position ?? 0)) ?? pending[0];
  if (next) return { step: 'start', round: next };
  return ended ? { step: 'review', round: ended } : null;
}

/** The round that Interim and Final show: the latest with results, else the first that will have some. */
export function standingsRound(show: Show): Round | undefined {
  const ranked = show.rounds.filter((round) => round.type !== 'unscored');
  const running = ranked.find((round) => round.status === 'running');
  if (running && hasResults(running)) return running;
  const withResults = ranked.filter(hasResults);
  return lastEnded(withResults) ?? withResults.at(-1) ?? running ?? ranked[0];
}

/** Who follows `currentId` in the running order. Past the end, that is anyone who was skipped. */
export function nextPerformance(round: Round, currentId: string | null): Performance | undefined {
  const index = round.performances.findIndex(({ id }) => id === currentId);
  const waiting = (performance: Performance) => performance.entry !== 'withdrawn' && !hasResult(performance);
  const skipped = round.type === 'jury' ? competing(round).filter(({ id }) => id !== currentId) : [];
  return round.performances.slice(index + 1).find(waiting) ?? skipped.find(waiting);
}

export function unscoredPerformances(round: Round): Performance[] {
  return round.type === 'unscored' ? [] : competing(round).filter((performance) => !hasResult(performance));
}
