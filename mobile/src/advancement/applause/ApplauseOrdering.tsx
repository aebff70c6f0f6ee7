import { competing, performerNames, type Round, type Show } from '@slam/rules';
import { useState } from 'react';

import { isRanked, useApplauseOrder } from '@/src/advancement/applause/useApplauseOrder';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { ConnectionBanner } from '@/src/api/ConnectionBanner';
import { useIsOffline } from '@/src/api/useShow';
import { Button } from '@/src/components/Button';
import { Pills } from '@/src/components/Pills';
import { ReorderList } from '@/src/components/reorder/ReorderList';
import { Screen } from '@/src/components/Screen';
import { Section } from '@/src/components/Section';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useGoBack } from '@/src/hooks/useGoBack';

type Props = { show: Show; round: Round };

/** Groups perform one after the other, so each is ordered and saved on its own. */
export function ApplauseOrdering({ show, round }: Props) {
  const routes = useShowRoutes();
  const offline = useIsOffline();
  const close = useGoBack(routes.live);
  const nameOf = performerNames(show);
  const groups = [...new Set(competing(round).map(({ groupName }) => groupName))];
  const [chosen, choose] = useState(() => groups.find((name) => !isRanked(round, name)));
  const group = groups.find((name) => name === chosen) ?? groups[0] ?? null;
  const { orderOf, arrange, save, busy, hasUnsaved } = useApplauseOrder(round, onSettled);
  const release = useDiscardGuard(hasUnsaved);

  function onSettled([unsaved]: (string | null)[]) {
    if (unsaved !== undefined) return choose(unsaved);
    release();
    close();
  }

  return (
    <Screen
      sheet
      title="Applause order"
      backTo={routes.live}
      banner={<ConnectionBanner />}
      footer={
        <Button
          label={group ? `Save ${group}` : 'Save'}
          busy={busy}
          disabled={offline}
          onPress={() => save(group)}
        />
      }
    >
      {groups.length > 1 && (
        <Pills
          label="Group"
          options={groups.map((name) => ({ value: name, label: name ?? round.name }))}
          value={group}
          onChange={choose}
        />
      )}
      <Section
        title={`${group ?? round.name} · loudest first`}
        note={
          isRanked(round, group) ? 'A change counts once it is saved.' : 'The order counts once it is saved.'
        }
      >
        <ReorderList
          arrowsOnly
          items={orderOf(group).map((id) => ({ id, title: nameOf(id) }))}
          onChange={(order) => arrange(group, order)}
        />
      </Section>
    </Screen>
  );
}
