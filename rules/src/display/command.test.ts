import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dataChanged, elapsedMs, frameOf } from '../index';
import { Evening, refused } from '../testing/evening';

function onStage() {
  const evening = new Evening('ABC');
  evening.call('updateParticipant', evening.participant('A').id, { sections: ['one', 'two', 'three'] });
  const call = (name) => evening.display({ view: 'performer', performanceId: evening.performance(name).id });
  call('A');
  return {
    evening,
    call,
    scene: () => frameOf(evening.show).scene,
    time: () => elapsedMs(evening.show.display, evening.now),
  };
}

test('calling the first performer starts the round and opens on the name', () => {
  const { evening, scene } = onStage();
  assert.deepEqual(
    [evening.round.status, evening.show.competition.status, scene().kind],
    ['running', 'live', 'performer'],
  );
});

test('a frame holds one section and no other', () => {
  const { evening, scene } = onStage();
  evening.display({ sectionIndex: 1 });
  assert.deepEqual(scene(), { kind: 'section', stageName: 'A', text: 'two', index: 1, count: 3 });
  refused(() => evening.display({ sectionIndex: 3 }), /no such section/);
});

test('a late command for the previous performer is refused', () => {
  const { evening, call } = onStage();
  call('B');
  refused(() => evening.display({ sectionIndex: 0 }, evening.performance('A').id), 'performer_changed');
});

test('a command that was held up on its way is refused', () => {
  const { evening } = onStage();
  const send = (expiresAt) => evening.call('setDisplay', evening.id, { patch: { view: 'break' }, expiresAt });
  refused(() => send(evening.now - 1), 'command_expired');
  assert.equal(send(evening.now).view, 'break');
});

test('a second Start changes nothing, and a tap touches only the display', () => {
  const { evening, time } = onStage();
  const before = evening.show;
  const { revision } = evening.display({ timer: 'start' });
  evening.now += 150;
  assert.equal(evening.display({ timer: 'start' }).revision, revision);
  assert.equal(time(), 150);
  assert.equal(dataChanged(before, evening.show), false);
});

test('only a new performer resets the timer', () => {
  const { evening, call, time } = onStage();
  evening.display({ timer: 'start' });
  evening.now += 7000;
  evening.display({ view: 'break' });
  evening.display({ view: 'interim' });
  call('A');
  assert.equal(time(), 7000);
  call('B');
  assert.equal(time(), 0);
});

test('Undo brings back performer, section and running time, also after two mis-taps', () => {
  const { evening, call, scene, time } = onStage();
  evening.display({ timer: 'start', sectionIndex: 2 });
  evening.now += 60_000;
  call('B');
  call('C');
  evening.now += 3000;
  evening.display({ undo: true });
  assert.deepEqual([scene().text, time()], ['three', 63_000]);
  evening.display({ timer: 'reset' });
  evening.display({ timer: 'reset' });
  evening.display({ undo: true });
  assert.equal(time(), 63_000);
});

test('Pause stores the time of the poem to the millisecond', () => {
  const { evening } = onStage();
  evening.display({ timer: 'start' });
  evening.now += 190_010;
  assert.equal(evening.display({ timer: 'pause' }).timerElapsedSec, 190);
  assert.equal(evening.performance('A').elapsedMs, 190_010);
});

test('a lock reveals the marks of the projected performer, and changes no view', () => {
  const { evening, scene } = onStage();
  evening.display({ sectionIndex: 2 });
  evening.lock('B', 200);
  assert.equal(scene().kind, 'section');
  evening.lock('A', [75, 80, 85, 90, 60]);
  assert.deepEqual(
    [scene().marks.map((mark) => mark.struck), scene().row.totalTenths],
    [[false, false, false, true, true], 240],
  );
  evening.display({ view: 'break' });
  evening.lock('A', 250);
  assert.equal(scene().kind, 'break');
});

test('standings stay on the last round with results when the next one starts', () => {
  const evening = Evening.ended({ A: 250, B: 240 }, 1).followUp().start();
  evening.display({ view: 'interim' });
  assert.equal(frameOf(evening.show).scene.roundName, 'Round 1');
  evening.lock('A', 200);
  evening.display({ timerVisible: true });
  assert.equal(frameOf(evening.show).scene.roundName, 'Round 1');
  evening.display({ view: 'interim' });
  assert.equal(frameOf(evening.show).scene.roundName, 'Final');
});

test('an unscored round offers no standings', () => {
  refused(() => new Evening('A', { type: 'unscored' }).start().display({ view: 'final' }), 'no_standings');
});

test('deleting the projected performer falls back to the title', () => {
  const { evening } = onStage();
  evening.call('deleteParticipant', evening.participant('A').id);
  assert.deepEqual([evening.show.display.view, evening.show.display.performanceId], ['title', null]);
});

test('a text selection pages through its sections, and follows them when the poem is edited', () => {
  const { evening, scene } = onStage();
  const participantId = evening.participant('A').id;
  evening.call('selectText', evening.roundId, { participantId, sectionIndexes: [2] });
  evening.display({ sectionIndex: 0 });
  evening.call('updateParticipant', participantId, { sections: ['new', 'one', 'two', 'three'] });
  assert.deepEqual([scene().text, scene().count], ['three', 1]);
  evening.call('updateParticipant', participantId, { sections: ['new', 'one', 'two', 'three!'] });
  assert.equal(scene().text, 'three!');
});

test('a limit set before the first performer is called holds when the round starts', () => {
  const evening = new Evening('AB');
  evening.display({ timerLimitSec: 120 });
  evening.display({ view: 'performer', performanceId: evening.performance('A').id });
  assert.equal(evening.show.display.timerLimitSec, 120);
});

test('under an overtime rule, calling the next performer keeps the time on a timer left running', () => {
  const { evening, call } = onStage();
  const overtime = { graceSec: 10, stepSec: 10, stepTenths: 5 };
  evening.call('updateRound', evening.performance('A').roundId, { overtime });
  evening.display({ timer: 'start' });
  evening.now += 222_000;
  call('B');
  assert.equal(evening.performance('A').elapsedMs, 222_000);
  evening.display({ undo: true });
  assert.notEqual(evening.show.display.timerStartedAt, null);
});
