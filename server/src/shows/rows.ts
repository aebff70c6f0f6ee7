import type {
  Competition,
  DisplayState,
  Participant,
  Performance,
  Round,
  StoredRound,
  StoredTie,
  TieStep,
} from '@slam/rules';

import type { Tables } from '../db/tables';

const { stringify, parse } = JSON;

export function competitionRow(competition: Competition): Tables['competitions'] {
  const { strikeScoring, hosts } = competition;
  return { ...competition, strikeScoring: Number(strikeScoring), hosts: stringify(hosts) };
}

export function competitionFrom(row: Tables['competitions']): Competition {
  return { ...row, strikeScoring: row.strikeScoring === 1, hosts: parse(row.hosts) as string[] };
}

export function displayRow(display: DisplayState, dataStamp: string): Tables['displays'] {
  const { timerVisible, undo } = display;
  return { ...display, dataStamp, timerVisible: Number(timerVisible), undo: undo && stringify(undo) };
}

export function displayFrom({ dataStamp, timerVisible, undo, ...row }: Tables['displays']): DisplayState {
  return { ...row, timerVisible: timerVisible === 1, undo: parse(undo ?? 'null') as DisplayState['undo'] };
}

export function participantRow(participant: Participant) {
  return { ...participant, sections: stringify(participant.sections) };
}

export function participantFrom({ sequence, ...row }: Tables['participants']): Participant {
  return { ...row, sections: parse(row.sections) as string[] };
}

export function roundRow(round: Round): Tables['rounds'] {
  const { performances, tieGroups, standings, groups, outOfDate, ...stored } = round;
  return {
    ...stored,
    overtime: round.overtime && stringify(round.overtime),
    textSelection: stringify(round.textSelection),
    carryScores: Number(round.carryScores),
    advancingIds: stringify(round.advancingIds),
  };
}

export function roundFrom(
  row: Tables['rounds'],
  performances: Performance[],
  tieGroups: StoredTie[],
): StoredRound {
  return {
    ...row,
    overtime: parse(row.overtime ?? 'null') as Round['overtime'],
    textSelection: parse(row.textSelection) as Round['textSelection'],
    carryScores: row.carryScores === 1,
    advancingIds: parse(row.advancingIds) as string[],
    performances,
    tieGroups,
  };
}

export function performanceRow({ marksTenths, ...performance }: Performance): Tables['performances'] {
  return {
    ...performance,
    freesSeat: Number(performance.freesSeat),
    correcting: Number(performance.correcting),
    placeShared: Number(performance.placeShared),
  };
}

export function scoreRows({ id, marksTenths }: Performance): Tables['scores'][] {
  return (marksTenths ?? []).map((valueTenths, slot) => ({
    performanceId: id,
    juror: slot + 1,
    valueTenths,
  }));
}

export function performanceFrom(row: Tables['performances'], scores?: Tables['scores'][]): Performance {
  return {
    ...row,
    freesSeat: row.freesSeat === 1,
    correcting: row.correcting === 1,
    placeShared: row.placeShared === 1,
    marksTenths: scores?.map(({ valueTenths }) => valueTenths) ?? null,
  };
}

export function tieRow(tie: StoredTie): Tables['tieGroups'] {
  const { id, roundId, status, seats, version } = tie;
  const steps = stringify(tie.steps.map(({ votes, ...step }) => step));
  return { id, roundId, status, seats, version, steps, performanceIds: stringify(tie.performanceIds) };
}

export function voteRows({ id, steps }: StoredTie): Tables['xoVotes'][] {
  return steps.flatMap(({ votes }, step) =>
    votes.map((vote, position) => ({ ...vote, tieGroupId: id, step, position })),
  );
}

export function tieFrom(row: Tables['tieGroups'], votes: Tables['xoVotes'][] = []): StoredTie {
  const steps = (parse(row.steps) as Omit<TieStep, 'votes'>[]).map((step, index) => ({
    ...step,
    votes: votes
      .filter((vote) => vote.step === index)
      .map(({ juror, performanceId, mark }) => ({ juror, performanceId, mark })),
  }));
  return { ...row, steps, performanceIds: parse(row.performanceIds) as string[] };
}
