import type { Competition, DisplayState, Participant, Round, TieGroup } from '../records';

/** The fields of a tie that cannot be derived again. */
export type StoredTie = Pick<
  TieGroup,
  'id' | 'roundId' | 'performanceIds' | 'steps' | 'status' | 'seats' | 'version'
>;

export type StoredRound = Omit<Round, 'standings' | 'groups' | 'outOfDate' | 'tieGroups'> & {
  tieGroups: StoredTie[];
};

/** What a database has to keep of a show, with rounds and performances in their order. */
export type StoredShow = {
  competition: Competition;
  participants: Participant[];
  rounds: StoredRound[];
  display: DisplayState;
};
