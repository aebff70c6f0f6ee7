import { competing, getRound, hasResult, performerNames, type Round } from '@slam/rules';
import { useState } from 'react';

import { keepOrder } from '@/src/advancement/keepOrder';
import { useConfirmLineupEffects } from '@/src/advancement/useConfirmLineupEffects';
import { useKeepOrReplace } from '@/src/advancement/useKeepOrReplace';
import { useCall, useLatestShow } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import { haptics } from '@/src/theme/haptics';

type GroupName = string | null;

/** `seen` is the group's saved order when the host began, and `version` the round's at that time. */
type Draft = { order: string[]; seen: string[]; version: number };

const membersOf = (round: Round, group: GroupName) =>
  competing(round).filter(({ groupName }) => groupName === group);

function savedOrder(round: Round, group: GroupName): string[] {
  return membersOf(round, group)
    .filter(hasResult)
    .sort((a, b) => (a.applausePlace ?? 0) - (b.applausePlace ?? 0))
    .map(({ id }) => id);
}

const same = (a: string[], b: string[]) => a.join() === b.join();

export function isRanked(round: Round, group: GroupName): boolean {
  return membersOf(round, group).every(hasResult);
}

/** The order of each group as the host has it, and saving it. `onSettled` runs once a group's order is stored. */
export function useApplauseOrder(round: Round, onSettled: (othersUnsaved: GroupName[]) => void) {
  const call = useCall();
  const latestShow = useLatestShow();
  const confirmEffects = useConfirmLineupEffects();
  const keepOrReplace = useKeepOrReplace();
  const { run, busy } = useWrite();
  const [drafts, setDrafts] = useState<ReadonlyMap<GroupName, Draft>>(new Map());

  const completed = (group: GroupName, order: string[]) =>
    keepOrder(
      order,
      membersOf(round, group).map(({ id }) => id),
    );
  const orderOf = (group: GroupName) =>
    completed(group, drafts.get(group)?.order ?? savedOrder(round, group));
  const unsaved = [...drafts.keys()].filter(
    (group) => !same(orderOf(group), completed(group, savedOrder(round, group))),
  );

  function arrange(group: GroupName, order: string[]) {
    const begun = drafts.get(group) ?? { seen: savedOrder(round, group), version: round.applauseVersion };
    setDrafts(new Map(drafts).set(group, { ...begun, order }));
  }

  function settle(group: GroupName) {
    setDrafts((all) => new Map([...all].filter(([name]) => name !== group)));
    onSettled(unsaved.filter((name) => name !== group));
  }

  async function send(group: GroupName, order: string[], baseVersion: number): Promise<void> {
    await run(
      async () => {
        if (!(await confirmEffects('saveApplauseOrder', round.id, { order, baseVersion }, 'Save'))) return;
        await call('saveApplauseOrder', round.id, { order, baseVersion });
        haptics.success();
        settle(group);
      },
      ({ body }) => body.code === 'applause_conflict' && settleConflict(group, order),
    );
  }

  async function settleConflict(group: GroupName, order: string[]): Promise<boolean> {
    const nameOf = performerNames(latestShow());
    const current = getRound(latestShow(), round.id);
    const listed = (ids: string[]) => ids.map((id, index) => `${index + 1}.\u00a0${nameOf(id)}`).join(', ');
    const choice = await keepOrReplace({
      title: 'Another device saved an order',
      theirs: listed(savedOrder(current, group)) || 'no order',
      yours: listed(order),
    });
    if (choice === 'keep') settle(group);
    if (choice === 'replace') await send(group, order, current.applauseVersion);
    return true;
  }

  function save(group: GroupName) {
    const draft = drafts.get(group);
    // The version counts saves of every group, and another group's is no conflict with this one.
    const overtaken = draft && !same(draft.seen, savedOrder(round, group));
    return send(group, orderOf(group), overtaken ? draft.version : round.applauseVersion);
  }

  return { orderOf, arrange, save, busy, hasUnsaved: unsaved.length > 0 };
}
