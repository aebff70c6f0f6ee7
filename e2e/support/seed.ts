import { found, getRound, type CompetitionInput, type RoundInput } from '@slam/rules';

import type { Api } from './api';

export type ShowPlan = Partial<CompetitionInput> & {
  /** Stage names, in running order. */
  performers?: string[];
  /** Text sections by stage name. */
  sections?: Record<string, string[]>;
  round?: Partial<RoundInput>;
  /** Locked scores by stage name: a total such as 24.5, or the marks. */
  scores?: Record<string, number | number[]>;
  status?: 'pending' | 'running' | 'ended';
};

export type SeededShow = Awaited<ReturnType<typeof seedShow>>;

/** Marks in tenths, as even as they can be, that count up to a total in points. */
export function marksFor(total: number, jurySize = 5, strikeScoring = true): number[] {
  const counting = strikeScoring ? jurySize - 2 : jurySize;
  const tenths = Math.round(total * 10);
  const marks = Array.from({ length: counting }, (_, slot) => Math.floor((tenths + slot) / counting));
  return strikeScoring ? [Math.min(...marks), ...marks, Math.max(...marks)] : marks;
}

/** A competition with one round; by default a running jury round of four, five jurors and strikes on. */
export async function seedShow(api: Api, plan: ShowPlan = {}) {
  const {
    performers = ['Ada', 'Bruno', 'Chloe', 'Dara'],
    sections = {},
    round: roundFields,
    scores = {},
    status = 'running',
    ...competitionFields
  } = plan;
  const competition = await api.createCompetition(competitionFields);
  const { id, jurySize, strikeScoring } = competition;
  const participants = await api.call('addParticipants', id, { stageNames: performers });
  const participantId = (name: string) => found(participants[performers.indexOf(name)], name).id;
  for (const [name, texts] of Object.entries(sections)) {
    await api.call('updateParticipant', participantId(name), { sections: texts });
  }
  const round = await api.call('addRound', id, {
    name: 'Round 1',
    type: 'jury',
    advanceCount: 0,
    participantIds: performers.map(participantId),
    ...roundFields,
  });
  const performanceIn = ({ performances }: typeof round, name: string) =>
    found(
      performances.find((performance) => performance.participantId === participantId(name)),
      name,
    );

  /** Locks or corrects a score, given as a total such as 24.5 or as marks such as 7.5. */
  async function lock(name: string, score: number | number[], roundId = round.id) {
    const performance = performanceIn(await api.call('getRound', roundId), name);
    const marksTenths = Array.isArray(score)
      ? score.map((mark) => Math.round(mark * 10))
      : marksFor(score, jurySize, strikeScoring);
    return api.call('lockScore', performance.id, { marksTenths, baseVersion: performance.scoreVersion });
  }

  if (status !== 'pending') await api.call('startRound', round.id);
  for (const [name, score] of Object.entries(scores)) await lock(name, score);
  if (status === 'ended') await api.call('endRound', round.id, { confirmUnscored: true });

  return {
    id,
    competition,
    roundId: round.id,
    participantId,
    /** In the first round. */
    performanceId: (name: string) => performanceIn(round, name).id,
    lock,
    /** The show, and its first round, as the server has them now. */
    read: () => api.call('getShow', id),
    readRound: async () => getRound(await api.call('getShow', id), round.id),
  };
}
