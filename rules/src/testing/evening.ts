import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { followUpPrefill, newShow, perform, Refusal, stageNames } from '../index';
import { marksFor } from './sheets';

/** A show in memory, driven through the endpoints and addressed by stage names. */
export class Evening {
  now = 1_800_000_000_000;
  role = 'organizer';
  show;
  /** The round that the methods act on. */
  roundId;

  constructor(names, round = {}, competition = {}) {
    const input = {
      name: 'Spring Slam',
      date: '2027-03-20',
      jurySize: 5,
      strikeScoring: true,
      ...competition,
    };
    this.show = newShow(input, randomUUID(), this.context);
    this.call('addParticipants', this.id, { stageNames: [...names] });
    const participantIds = this.show.participants.map(({ id }) => id);
    this.roundId = this.call('addRound', this.id, {
      name: 'Round 1',
      type: 'jury',
      advanceCount: 0,
      participantIds,
      ...round,
    }).id;
  }

  /** A round that has ended with these totals. */
  static ended(totalsTenths, advanceCount) {
    return new Evening(Object.keys(totalsTenths), { advanceCount }).play(totalsTenths);
  }

  get id() {
    return this.show.competition.id;
  }
  get context() {
    return { now: this.now, role: this.role, newId: randomUUID };
  }
  get round() {
    return this.show.rounds.find(({ id }) => id === this.roundId);
  }
  get tie() {
    return this.round.tieGroups.find((tie) => tie.atCutoff) ?? this.round.tieGroups[0];
  }

  call(name, id, input = {}) {
    const { show, answer } = perform(this.show, name, id, input, this.context);
    this.show = show;
    return answer;
  }

  inRound(index) {
    this.roundId = this.show.rounds[index].id;
    return this;
  }

  participant(name) {
    return this.show.participants.find(({ stageName }) => stageName === name);
  }
  performance(name) {
    return this.round.performances.find(({ participantId }) => participantId === this.participant(name).id);
  }
  ids(names) {
    return [...names].map((name) => this.performance(name).id);
  }
  names(participantIds) {
    return participantIds.map(stageNames(this.show)).join('');
  }
  get lineup() {
    return this.names(this.round.performances.map(({ participantId }) => participantId));
  }

  /** The standings as "1 A advances, 2 B out". */
  table(rows = this.round.standings) {
    return rows
      .map((row) => `${row.place ?? '-'} ${this.names([row.participantId])} ${row.outcome ?? ''}`.trim())
      .join(', ');
  }

  lock(name, score, extra = {}) {
    const { id, scoreVersion } = this.performance(name);
    return this.call('lockScore', id, {
      marksTenths: Array.isArray(score) ? score : marksFor(score),
      baseVersion: scoreVersion,
      ...extra,
    });
  }

  start() {
    this.call('startRound', this.roundId);
    return this;
  }

  end() {
    this.call('endRound', this.roundId, { confirmUnscored: true });
    return this;
  }

  play(scores) {
    this.start();
    for (const [name, score] of Object.entries(scores)) this.lock(name, score);
    return this.end();
  }

  setEntry(name, entry) {
    return this.call('setEntry', this.performance(name).id, { entry });
  }
  resolve(input) {
    return this.call('resolveTie', this.tie.id, input);
  }
  display(patch, forPerformanceId) {
    return this.call('setDisplay', this.id, { patch, forPerformanceId });
  }

  /** An X/O vote in which each named poet gets that many X. */
  votes(counts) {
    return Object.entries(counts).flatMap(([name, count]) =>
      Array.from({ length: this.show.competition.jurySize }, (_, slot) => ({
        juror: slot + 1,
        performanceId: this.performance(name).id,
        mark: slot < count ? 'X' : 'O',
      })),
    );
  }

  followUp(changes = {}) {
    this.roundId = this.call('addRound', this.id, {
      ...followUpPrefill(this.show, this.round),
      ...changes,
    }).id;
    return this;
  }
}

/** Asserts a refusal with this code, or with a message that matches, and returns its body. */
export function refused(action, expected) {
  let body;
  assert.throws(action, (error) => {
    body = error.body;
    return error instanceof Refusal;
  });
  if (typeof expected === 'string') assert.equal(body.code, expected);
  else assert.match(body.message, expected);
  return body;
}
