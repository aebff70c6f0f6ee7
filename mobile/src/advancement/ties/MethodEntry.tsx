import { formatTenths, getRound, performerNames, type Show, type TieGroup } from '@slam/rules';

import { keepOrder } from '@/src/advancement/keepOrder';
import type { TieDraft } from '@/src/advancement/ties/draft';
import { XoVoting } from '@/src/advancement/ties/XoVoting';
import { ReorderList } from '@/src/components/reorder/ReorderList';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';

type Props = { show: Show; tie: TieGroup; draft: TieDraft; onChange: (draft: TieDraft) => void };

/** What the chosen method needs from the host, for the performers who are still level. */
export function MethodEntry({ show, tie, draft, onChange }: Props) {
  const nameOf = performerNames(show);
  const named = (ids: string[]) => ids.map((id) => ({ id, title: nameOf(id) }));
  switch (draft.method) {
    case 'applause':
    case 'manual':
      return (
        <Section title={draft.method === 'applause' ? 'Loudest applause first' : 'Drag the best to the top'}>
          <ReorderList
            key={draft.method}
            arrowsOnly={draft.method === 'applause'}
            items={named(keepOrder(draft.order, tie.contenderIds))}
            onChange={(order) => onChange({ ...draft, order })}
          />
        </Section>
      );
    case 'xo':
      return (
        <XoVoting
          performers={named(tie.contenderIds)}
          jurySize={show.competition.jurySize}
          votes={draft.votes}
          onChange={(votes) => onChange({ ...draft, votes })}
        />
      );
    case 'noStrike':
      return (
        <Section title="Sum of all marks">
          {getRound(show, tie.roundId)
            .standings.filter((row) => tie.contenderIds.includes(row.performanceId))
            .sort((a, b) => (b.rawSumTenths ?? 0) - (a.rawSumTenths ?? 0))
            .map(({ performanceId, rawSumTenths }) => (
              <Row key={performanceId} title={nameOf(performanceId)} value={formatTenths(rawSumTenths)} />
            ))}
        </Section>
      );
    case 'shared':
      return null;
  }
}
