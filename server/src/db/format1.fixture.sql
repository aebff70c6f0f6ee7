-- Sample data as version 0.1.0 stored it. Every later release has to open it, so this file never changes.
PRAGMA foreign_keys = OFF;
BEGIN TRANSACTION;
CREATE TABLE competitions (
  id text primary key, "ownerId" text not null references users on delete cascade,
  name text not null, date text not null, "jurySize" integer not null, "strikeScoring" integer not null,
  status text not null, hosts text not null, "logoId" text,
  "createdAt" bigint not null, "updatedAt" bigint not null
);
INSERT INTO "competitions" VALUES('95fcfc6c-76cf-476a-86af-7299c52ca613','fb0c2fb6-df71-4e78-8713-d9e9f7ccc147','Spring Slam','2027-03-20',5,1,'live','["Zoë"]','0a7f17c4-fcf8-44f3-bdc5-9c42c09112d7',1799220494832,1799220495122);
CREATE TABLE displays (
  "competitionId" text primary key references competitions on delete cascade,
  revision bigint not null, "dataStamp" text not null,
  view text not null, "roundId" text, "performanceId" text, "sectionIndex" integer not null,
  "timerLimitSec" integer not null, "timerStartedAt" bigint, "timerElapsedMs" bigint not null,
  "timerElapsedSec" bigint not null, "timerVisible" integer not null, undo text
);
INSERT INTO "displays" VALUES('95fcfc6c-76cf-476a-86af-7299c52ca613',20,'e22259d5-aaf8-41ef-84a8-c61cfb8cbf5a','performer','7858fedb-5f04-4090-92fc-f48f9aa2ecd2','67ac2f56-76d0-4aa7-8a48-fbaffdc6f7d9',0,180,NULL,0,0,0,'{"view":"performer","roundId":"7858fedb-5f04-4090-92fc-f48f9aa2ecd2","performanceId":"1fa94531-038c-44e2-a3c2-ae65ff4997d5","sectionIndex":-1,"timerLimitSec":180,"timerStartedAt":null,"timerElapsedMs":7,"takenAt":1799220495014}');
CREATE TABLE "formats" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
INSERT INTO "formats" VALUES('0001','2027-01-06T07:28:14.521Z');
CREATE TABLE "formatsLock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
INSERT INTO "formatsLock" VALUES('migration_lock',0);
CREATE TABLE logos (
  id text primary key, "competitionId" text not null references competitions on delete cascade,
  "mediaType" text not null, bytes blob not null
);
INSERT INTO "logos" VALUES('0a7f17c4-fcf8-44f3-bdc5-9c42c09112d7','95fcfc6c-76cf-476a-86af-7299c52ca613','image/png',X'89504E470D0A1A0A0000000D49484452000000010000000108060000001F15C4890000000B49444154789C6360000200000500017A5EAB3F0000000049454E44AE426082');
CREATE TABLE participants (
  id text primary key, "competitionId" text not null references competitions on delete cascade,
  sequence bigint not null, "stageName" text not null, "createdAt" bigint not null, sections text not null
);
INSERT INTO "participants" VALUES('f3f18345-3ec7-426e-af74-19fcc1e92489','95fcfc6c-76cf-476a-86af-7299c52ca613',200,'Ada',1799220494849,'["First poem","Second poem"]');
INSERT INTO "participants" VALUES('20d95622-934a-46d8-a63b-a288578191f0','95fcfc6c-76cf-476a-86af-7299c52ca613',201,'Bo',1799220494849,'[]');
INSERT INTO "participants" VALUES('e7f36572-ef2b-4b29-9be3-a2597ae5e857','95fcfc6c-76cf-476a-86af-7299c52ca613',202,'Cy',1799220494849,'[]');
INSERT INTO "participants" VALUES('592296f0-7c4e-46bc-9ace-bb1bf48487f5','95fcfc6c-76cf-476a-86af-7299c52ca613',203,'Di',1799220494849,'[]');
CREATE TABLE performances (
  id text primary key, "roundId" text not null references rounds on delete cascade,
  "participantId" text not null references participants on delete cascade,
  "order" integer not null, "groupName" text, entry text not null, "freesSeat" integer not null,
  "deductionTenths" integer not null, "lockedAt" bigint, "scoreVersion" integer not null,
  correcting integer not null, "elapsedMs" bigint,
  "applausePlace" integer, "finalPlace" integer, "placeShared" integer not null
);
INSERT INTO "performances" VALUES('e47c2ae2-ad65-40e4-9e7a-48bc8f4f792c','8c22f333-cd10-4b47-aa99-167786f550b6','f3f18345-3ec7-426e-af74-19fcc1e92489',1,NULL,'competing',0,0,1799220494893,1,0,NULL,NULL,1,0);
INSERT INTO "performances" VALUES('e7e47e51-eff4-4ea0-83d3-0e6910d6b135','8c22f333-cd10-4b47-aa99-167786f550b6','20d95622-934a-46d8-a63b-a288578191f0',2,NULL,'competing',0,0,1799220494903,1,0,NULL,NULL,3,1);
INSERT INTO "performances" VALUES('fab91338-a830-4e31-aae8-7b52cd2b09ea','8c22f333-cd10-4b47-aa99-167786f550b6','e7f36572-ef2b-4b29-9be3-a2597ae5e857',3,NULL,'competing',0,0,1799220494913,1,0,NULL,NULL,2,0);
INSERT INTO "performances" VALUES('10b8198f-e207-4166-b833-4a9057adb33c','8c22f333-cd10-4b47-aa99-167786f550b6','592296f0-7c4e-46bc-9ace-bb1bf48487f5',4,NULL,'competing',0,0,1799220494922,1,0,NULL,NULL,3,1);
INSERT INTO "performances" VALUES('67ac2f56-76d0-4aa7-8a48-fbaffdc6f7d9','7858fedb-5f04-4090-92fc-f48f9aa2ecd2','f3f18345-3ec7-426e-af74-19fcc1e92489',1,NULL,'competing',0,0,NULL,0,0,NULL,NULL,NULL,0);
INSERT INTO "performances" VALUES('1fa94531-038c-44e2-a3c2-ae65ff4997d5','7858fedb-5f04-4090-92fc-f48f9aa2ecd2','e7f36572-ef2b-4b29-9be3-a2597ae5e857',2,NULL,'competing',0,5,1799220495007,1,0,7,NULL,NULL,0);
INSERT INTO "performances" VALUES('edb51f7b-d6bf-47f3-bcdb-b341c19acbe7','0df9ea49-23b4-4608-96a0-2a44aeb5c4cc','f3f18345-3ec7-426e-af74-19fcc1e92489',1,'Left','competing',0,0,NULL,0,0,NULL,NULL,NULL,0);
INSERT INTO "performances" VALUES('d9e88467-9b7d-4988-8ab7-20c70f1f9c79','0df9ea49-23b4-4608-96a0-2a44aeb5c4cc','20d95622-934a-46d8-a63b-a288578191f0',2,'Left','competing',0,0,NULL,0,0,NULL,NULL,NULL,0);
INSERT INTO "performances" VALUES('6a8c16cc-5406-463a-8a88-14e684d07bd7','0df9ea49-23b4-4608-96a0-2a44aeb5c4cc','e7f36572-ef2b-4b29-9be3-a2597ae5e857',3,'Right','competing',0,0,NULL,0,0,NULL,NULL,NULL,0);
INSERT INTO "performances" VALUES('7ec0ec61-b8c5-48c3-912d-80356347ca15','0df9ea49-23b4-4608-96a0-2a44aeb5c4cc','592296f0-7c4e-46bc-9ace-bb1bf48487f5',4,'Right','competing',0,0,NULL,0,0,NULL,NULL,NULL,0);
CREATE TABLE rounds (
  id text primary key, "competitionId" text not null references competitions on delete cascade,
  name text not null, position integer not null, type text not null, "advanceCount" integer not null,
  status text not null, "endedAt" bigint, "timeLimitSec" integer not null, overtime text,
  "applauseVersion" integer not null, "textSelection" text not null, "parentRoundId" text,
  "carryScores" integer not null, "advancingIds" text not null, "keptLineupKey" text
);
INSERT INTO "rounds" VALUES('8c22f333-cd10-4b47-aa99-167786f550b6','95fcfc6c-76cf-476a-86af-7299c52ca613','Heat',1,'jury',2,'ended',1799220494929,180,NULL,0,'{}',NULL,0,'[]',NULL);
INSERT INTO "rounds" VALUES('7858fedb-5f04-4090-92fc-f48f9aa2ecd2','95fcfc6c-76cf-476a-86af-7299c52ca613','Final',2,'jury',0,'running',NULL,180,'{"graceSec":10,"stepSec":10,"stepTenths":5}',0,'{"f3f18345-3ec7-426e-af74-19fcc1e92489":[1]}','8c22f333-cd10-4b47-aa99-167786f550b6',1,'["f3f18345-3ec7-426e-af74-19fcc1e92489","e7f36572-ef2b-4b29-9be3-a2597ae5e857"]',NULL);
INSERT INTO "rounds" VALUES('0df9ea49-23b4-4608-96a0-2a44aeb5c4cc','95fcfc6c-76cf-476a-86af-7299c52ca613','Encore',3,'applause',0,'pending',NULL,180,NULL,0,'{}',NULL,0,'[]',NULL);
CREATE TABLE scores (
  "performanceId" text not null references performances on delete cascade,
  juror integer not null, "valueTenths" integer not null,
  primary key ("performanceId", juror)
);
INSERT INTO "scores" VALUES('e47c2ae2-ad65-40e4-9e7a-48bc8f4f792c',1,0);
INSERT INTO "scores" VALUES('e47c2ae2-ad65-40e4-9e7a-48bc8f4f792c',2,80);
INSERT INTO "scores" VALUES('e47c2ae2-ad65-40e4-9e7a-48bc8f4f792c',3,80);
INSERT INTO "scores" VALUES('e47c2ae2-ad65-40e4-9e7a-48bc8f4f792c',4,90);
INSERT INTO "scores" VALUES('e47c2ae2-ad65-40e4-9e7a-48bc8f4f792c',5,100);
INSERT INTO "scores" VALUES('e7e47e51-eff4-4ea0-83d3-0e6910d6b135',1,0);
INSERT INTO "scores" VALUES('e7e47e51-eff4-4ea0-83d3-0e6910d6b135',2,80);
INSERT INTO "scores" VALUES('e7e47e51-eff4-4ea0-83d3-0e6910d6b135',3,80);
INSERT INTO "scores" VALUES('e7e47e51-eff4-4ea0-83d3-0e6910d6b135',4,80);
INSERT INTO "scores" VALUES('e7e47e51-eff4-4ea0-83d3-0e6910d6b135',5,100);
INSERT INTO "scores" VALUES('fab91338-a830-4e31-aae8-7b52cd2b09ea',1,0);
INSERT INTO "scores" VALUES('fab91338-a830-4e31-aae8-7b52cd2b09ea',2,80);
INSERT INTO "scores" VALUES('fab91338-a830-4e31-aae8-7b52cd2b09ea',3,80);
INSERT INTO "scores" VALUES('fab91338-a830-4e31-aae8-7b52cd2b09ea',4,80);
INSERT INTO "scores" VALUES('fab91338-a830-4e31-aae8-7b52cd2b09ea',5,100);
INSERT INTO "scores" VALUES('10b8198f-e207-4166-b833-4a9057adb33c',1,0);
INSERT INTO "scores" VALUES('10b8198f-e207-4166-b833-4a9057adb33c',2,80);
INSERT INTO "scores" VALUES('10b8198f-e207-4166-b833-4a9057adb33c',3,80);
INSERT INTO "scores" VALUES('10b8198f-e207-4166-b833-4a9057adb33c',4,80);
INSERT INTO "scores" VALUES('10b8198f-e207-4166-b833-4a9057adb33c',5,100);
INSERT INTO "scores" VALUES('1fa94531-038c-44e2-a3c2-ae65ff4997d5',1,75);
INSERT INTO "scores" VALUES('1fa94531-038c-44e2-a3c2-ae65ff4997d5',2,80);
INSERT INTO "scores" VALUES('1fa94531-038c-44e2-a3c2-ae65ff4997d5',3,85);
INSERT INTO "scores" VALUES('1fa94531-038c-44e2-a3c2-ae65ff4997d5',4,90);
INSERT INTO "scores" VALUES('1fa94531-038c-44e2-a3c2-ae65ff4997d5',5,60);
CREATE TABLE sessions (
  "tokenHash" text primary key, "userId" text references users on delete cascade,
  "linkId" text references "shareLinks" on delete cascade, "expiresAt" bigint not null
);
CREATE TABLE "shareLinks" (
  id text primary key, "competitionId" text not null references competitions on delete cascade,
  kind text not null, token text not null unique, pin text,
  "wrongPins" integer not null, "blockedUntil" bigint not null, "revokedAt" bigint
);
INSERT INTO "shareLinks" VALUES('1d51ea8b-c2a9-4a05-b227-4edda75782e2','95fcfc6c-76cf-476a-86af-7299c52ca613','control','9CezrYGMy9_roCBMRW2TCe3g1yQjsnJ5',NULL,0,0,NULL);
INSERT INTO "shareLinks" VALUES('0b4bce2e-7a10-4624-a869-f7785e0382ec','95fcfc6c-76cf-476a-86af-7299c52ca613','projector','KEFxMTl_NSwmcqWUe89t-rJI6GbFQYaO','9427',0,0,NULL);
CREATE TABLE "tieGroups" (
  id text primary key, "roundId" text not null references rounds on delete cascade,
  "performanceIds" text not null, steps text not null, status text not null,
  seats integer not null, version integer not null
);
INSERT INTO "tieGroups" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3','8c22f333-cd10-4b47-aa99-167786f550b6','["e7e47e51-eff4-4ea0-83d3-0e6910d6b135","fab91338-a830-4e31-aae8-7b52cd2b09ea","10b8198f-e207-4166-b833-4a9057adb33c"]','[{"method":"xo","tiers":[["fab91338-a830-4e31-aae8-7b52cd2b09ea"],["e7e47e51-eff4-4ea0-83d3-0e6910d6b135","10b8198f-e207-4166-b833-4a9057adb33c"]],"rawSums":{},"sharedSeats":null}]','resolved',1,3);
CREATE TABLE users (
  id text primary key, email text not null unique, "displayName" text not null,
  "passwordHash" text not null, "createdAt" bigint not null
);
INSERT INTO "users" VALUES('fb0c2fb6-df71-4e78-8713-d9e9f7ccc147','sam@example.org','Sam','$2b$10$FqgJ3FI7PgUIq9IT7174XO2/fI1IyABnkNsyEon4ZZkr/B8g1/DRG',1799220494811);
CREATE TABLE "wrongPasswords" (key text primary key, count integer not null, "expiresAt" bigint not null);
CREATE TABLE "xoVotes" (
  "tieGroupId" text not null references "tieGroups" on delete cascade,
  step integer not null, position integer not null,
  juror integer not null, "performanceId" text not null, mark text not null,
  primary key ("tieGroupId", step, position)
);
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,0,1,'e7e47e51-eff4-4ea0-83d3-0e6910d6b135','O');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,1,2,'e7e47e51-eff4-4ea0-83d3-0e6910d6b135','O');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,2,3,'e7e47e51-eff4-4ea0-83d3-0e6910d6b135','O');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,3,4,'e7e47e51-eff4-4ea0-83d3-0e6910d6b135','O');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,4,5,'e7e47e51-eff4-4ea0-83d3-0e6910d6b135','O');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,5,1,'fab91338-a830-4e31-aae8-7b52cd2b09ea','X');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,6,2,'fab91338-a830-4e31-aae8-7b52cd2b09ea','X');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,7,3,'fab91338-a830-4e31-aae8-7b52cd2b09ea','X');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,8,4,'fab91338-a830-4e31-aae8-7b52cd2b09ea','X');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,9,5,'fab91338-a830-4e31-aae8-7b52cd2b09ea','X');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,10,1,'10b8198f-e207-4166-b833-4a9057adb33c','O');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,11,2,'10b8198f-e207-4166-b833-4a9057adb33c','O');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,12,3,'10b8198f-e207-4166-b833-4a9057adb33c','O');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,13,4,'10b8198f-e207-4166-b833-4a9057adb33c','O');
INSERT INTO "xoVotes" VALUES('859388f1-b218-4b79-aee9-0e11bc55cfc3',0,14,5,'10b8198f-e207-4166-b833-4a9057adb33c','O');
CREATE INDEX competitions_owner on competitions ("ownerId");
CREATE INDEX participants_competition on participants ("competitionId", sequence);
CREATE INDEX rounds_competition on rounds ("competitionId");
CREATE INDEX performances_round on performances ("roundId");
CREATE INDEX performances_participant on performances ("participantId");
CREATE INDEX tie_groups_round on "tieGroups" ("roundId");
CREATE INDEX logos_competition on logos ("competitionId");
CREATE INDEX share_links_competition on "shareLinks" ("competitionId");
CREATE UNIQUE INDEX share_links_live on "shareLinks" ("competitionId", kind) where "revokedAt" is null;
CREATE INDEX sessions_user on sessions ("userId");
CREATE INDEX sessions_link on sessions ("linkId");
CREATE INDEX sessions_expiry on sessions ("expiresAt");
COMMIT;
