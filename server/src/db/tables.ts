import type {
  Competition,
  DisplayState,
  LinkKind,
  Participant,
  Performance,
  StoredRound,
  StoredTie,
  User,
  XoVote,
} from '@slam/rules';
import type { Kysely } from 'kysely';

/** A record in the types that both databases share: booleans as 0 or 1, lists and objects as JSON text. */
type Row<T> = { [Key in keyof T]: T[Key] extends boolean ? number : Column<T[Key]> };
type Column<T> = T extends object ? string : T;

export type Tables = {
  users: User & { passwordHash: string };
  competitions: Row<Competition>;
  /** `dataStamp` is new after every change to more than the display. */
  displays: Row<DisplayState> & { dataStamp: string };
  participants: Row<Participant> & { sequence: number };
  rounds: Row<Omit<StoredRound, 'performances' | 'tieGroups'>>;
  performances: Row<Omit<Performance, 'marksTenths'>>;
  scores: { performanceId: string; juror: number; valueTenths: number };
  tieGroups: Row<StoredTie>;
  xoVotes: XoVote & { tieGroupId: string; step: number; position: number };
  logos: { id: string; competitionId: string; mediaType: string; bytes: Buffer };
  shareLinks: {
    id: string;
    competitionId: string;
    kind: LinkKind;
    token: string;
    pin: string | null;
    wrongPins: number;
    blockedUntil: number;
    revokedAt: number | null;
  };
  /** Belongs to an account or to a link. */
  sessions: { tokenHash: string; userId: string | null; linkId: string | null; expiresAt: number };
  wrongPasswords: { key: string; count: number; expiresAt: number };
};

export type Db = Kysely<Tables>;

/** Each table's primary key. A table comes after those that it refers to. */
export const PRIMARY_KEYS: { [Table in keyof Tables]: (keyof Tables[Table] & string)[] } = {
  users: ['id'],
  competitions: ['id'],
  displays: ['competitionId'],
  participants: ['id'],
  rounds: ['id'],
  performances: ['id'],
  scores: ['performanceId', 'juror'],
  tieGroups: ['id'],
  xoVotes: ['tieGroupId', 'step', 'position'],
  logos: ['id'],
  shareLinks: ['id'],
  sessions: ['tokenHash'],
  wrongPasswords: ['key'],
};
