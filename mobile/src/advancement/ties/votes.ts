import type { XoVote } from '@slam/rules';

/** X for the juror's pick, O for everyone else. */
export function withPick(votes: XoVote[], juror: number, pickId: string, contenderIds: string[]): XoVote[] {
  return [
    ...votes.filter((vote) => vote.juror !== juror),
    ...contenderIds.map((id): XoVote => ({ juror, performanceId: id, mark: id === pickId ? 'X' : 'O' })),
  ];
}

/** A blank cell or an O becomes X, and an X becomes O. */
export function withToggled(votes: XoVote[], juror: number, performanceId: string): XoVote[] {
  const cell = votes.find((vote) => vote.juror === juror && vote.performanceId === performanceId);
  return [
    ...votes.filter((vote) => vote !== cell),
    { juror, performanceId, mark: cell?.mark === 'X' ? 'O' : 'X' },
  ];
}
