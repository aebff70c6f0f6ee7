import { DEFAULT_TIME_LIMIT_SEC, type Round, type Show } from '@slam/rules';

export type RoundValues = Pick<
  Round,
  'name' | 'type' | 'advanceCount' | 'timeLimitSec' | 'overtime' | 'carryScores' | 'position'
> & {
  participantIds: string[];
  calibrationIds: string[];
};

export function valuesOf(round: Round): RoundValues {
  const { name, type, advanceCount, timeLimitSec, overtime, carryScores, position, performances } = round;
  return {
    ...{ name, type, advanceCount, timeLimitSec, overtime, carryScores, position },
    participantIds: performances.map(({ participantId }) => participantId),
    calibrationIds: performances
      .filter(({ entry }) => entry === 'calibration')
      .map(({ participantId }) => participantId),
  };
}

/** The first round starts with everyone. A later one starts empty, with the time rules of the one before. */
export function newRoundValues({ rounds, participants }: Show): RoundValues {
  const previous = rounds.at(-1);
  return {
    name: `Round ${rounds.length + 1}`,
    type: 'jury',
    advanceCount: 0,
    timeLimitSec: previous?.timeLimitSec ?? DEFAULT_TIME_LIMIT_SEC,
    overtime: previous?.overtime ?? null,
    carryScores: false,
    position: rounds.length + 1,
    participantIds: previous ? [] : participants.map(({ id }) => id),
    calibrationIds: [],
  };
}
