import { blockingTies, chainOf, followUpOf, isLastRound, type Round, type Show } from '@slam/rules';

import { LineupNotice } from '@/src/advancement/LineupNotice';
import { ChainStandings } from '@/src/advancement/standings/ChainStandings';
import { RoundStandings } from '@/src/advancement/standings/RoundStandings';
import { TieList } from '@/src/advancement/ties/TieList';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';
import { EmptyState } from '@/src/components/States';

type Props = { show: Show; round: Round; onChangeCount: () => void };

/** Whatever holds up the show comes first, so that a long list cannot push it out of sight. */
export function RoundResults({ show, round, onChangeCount }: Props) {
  if (round.type === 'unscored')
    return (
      <EmptyState
        icon="performer"
        message="An unscored round has no standings, and nobody advances from it."
      />
    );
  if (round.standings.length === 0)
    return (
      <EmptyState
        icon="people"
        message="Nobody performs in this round yet. Add performers in Live control."
      />
    );

  const blocking = blockingTies(round);
  const ties = round.status === 'ended' ? round.tieGroups : [];
  const stale = [followUpOf(show, round) ?? [], chainOf(show, round)]
    .flat()
    .filter(({ outOfDate }) => outOfDate);
  // A new round has no cut until one is set, so this one may only look like the last.
  const mayLackCut = isLastRound(round) && !round.parentRoundId && show.competition.status !== 'finished';
  return (
    <>
      {mayLackCut && (
        <Section>
          <Row
            icon="people"
            title="Not the last round?"
            subtitle="Choose how many advance."
            chevron
            onPress={onChangeCount}
          />
        </Section>
      )}
      {stale.map((other) => (
        <Section bare key={other.id} title={other.name}>
          <LineupNotice round={other} />
        </Section>
      ))}
      <TieList title={blocking.length > 1 ? 'Open ties' : 'Open tie'} show={show} ties={blocking} />
      {isLastRound(round) ? (
        <ChainStandings show={show} last={round} />
      ) : (
        <RoundStandings show={show} round={round} />
      )}
      <TieList title="Resolved" show={show} ties={ties.filter(({ status }) => status === 'resolved')} />
      <TieList
        title="Shared places"
        note="These hold nothing up, and can stay as they are."
        show={show}
        ties={ties.filter((tie) => tie.status === 'open' && !blocking.includes(tie))}
      />
    </>
  );
}
