/** The tables of format version 1. Released formats never change; a new one is a further migration. */
export const format1 = (bytes: 'blob' | 'bytea') => `
create table users (
  id text primary key, email text not null unique, "displayName" text not null,
  "passwordHash" text not null, "createdAt" bigint not null
);
create table competitions (
  id text primary key, "ownerId" text not null references users on delete cascade,
  name text not null, date text not null, "jurySize" integer not null, "strikeScoring" integer not null,
  status text not null, hosts text not null, "logoId" text,
  "createdAt" bigint not null, "updatedAt" bigint not null
);
create index competitions_owner on competitions ("ownerId");
create table displays (
  "competitionId" text primary key references competitions on delete cascade,
  revision bigint not null, "dataStamp" text not null,
  view text not null, "roundId" text, "performanceId" text, "sectionIndex" integer not null,
  "timerLimitSec" integer not null, "timerStartedAt" bigint, "timerElapsedMs" bigint not null,
  "timerElapsedSec" bigint not null, "timerVisible" integer not null, undo text
);
create table participants (
  id text primary key, "competitionId" text not null references competitions on delete cascade,
  sequence bigint not null, "stageName" text not null, "createdAt" bigint not null, sections text not null
);
create index participants_competition on participants ("competitionId", sequence);
create table rounds (
  id text primary key, "competitionId" text not null references competitions on delete cascade,
  name text not null, position integer not null, type text not null, "advanceCount" integer not null,
  status text not null, "endedAt" bigint, "timeLimitSec" integer not null, overtime text,
  "applauseVersion" integer not null, "textSelection" text not null, "parentRoundId" text,
  "carryScores" integer not null, "advancingIds" text not null, "keptLineupKey" text
);
create index rounds_competition on rounds ("competitionId");
create table performances (
  id text primary key, "roundId" text not null references rounds on delete cascade,
  "participantId" text not null references participants on delete cascade,
  "order" integer not null, "groupName" text, entry text not null, "freesSeat" integer not null,
  "deductionTenths" integer not null, "lockedAt" bigint, "scoreVersion" integer not null,
  correcting integer not null, "elapsedMs" bigint,
  "applausePlace" integer, "finalPlace" integer, "placeShared" integer not null
);
create index performances_round on performances ("roundId");
create index performances_participant on performances ("participantId");
create table scores (
  "performanceId" text not null references performances on delete cascade,
  juror integer not null, "valueTenths" integer not null,
  primary key ("performanceId", juror)
);
create table "tieGroups" (
  id text primary key, "roundId" text not null references rounds on delete cascade,
  "performanceIds" text not null, steps text not null, status text not null,
  seats integer not null, version integer not null
);
create index tie_groups_round on "tieGroups" ("roundId");
create table "xoVotes" (
  "tieGroupId" text not null references "tieGroups" on delete cascade,
  step integer not null, position integer not null,
  juror integer not null, "performanceId" text not null, mark text not null,
  primary key ("tieGroupId", step, position)
);
create table logos (
  id text primary key, "competitionId" text not null references competitions on delete cascade,
  "mediaType" text not null, bytes ${bytes} not null
);
create index logos_competition on logos ("competitionId");
create table "shareLinks" (
  id text primary key, "competitionId" text not null references competitions on delete cascade,
  kind text not null, token text not null unique, pin text,
  "wrongPins" integer not null, "blockedUntil" bigint not null, "revokedAt" bigint
);
create index share_links_competition on "shareLinks" ("competitionId");
create unique index share_links_live on "shareLinks" ("competitionId", kind) where "revokedAt" is null;
create table sessions (
  "tokenHash" text primary key, "userId" text references users on delete cascade,
  "linkId" text references "shareLinks" on delete cascade, "expiresAt" bigint not null
);
create index sessions_user on sessions ("userId");
create index sessions_link on sessions ("linkId");
create index sessions_expiry on sessions ("expiresAt");
create table "wrongPasswords" (key text primary key, count integer not null, "expiresAt" bigint not null)
`;
