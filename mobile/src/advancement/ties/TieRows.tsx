import { getRound, stageNames, type Show, type TieGroup } from '@slam/rules';

import { StandingRow } from '@/src/advancement/standings/StandingRow';
import { stepFigure } from '@/src/advancement/ties/words';
import { Section } from '@/src/components/Section';

type Props = { title: string; note?: string | null; show: Show; tie: TieGroup };

/** The tie's members as they stand in `show`, with the figures that separated them. */
export function TieRows({ title, note, show, tie }: Props) {
  const round = getRound(show, tie.roundId);
  const nameOf = stageNames(show);
  return (
    <Section title={title} note={note}>
      {round.standings
        .filter((row) => tie.performanceIds.includes(row.performanceId))
        .map((row) => (
          <StandingRow
            key={row.performanceId}
            row={row}
            name={nameOf(row.participantId)}
            hasTotal={round.type === 'jury'}
            notes={tie.steps.map((step) => stepFigure(step, row.performanceId))}
          />
        ))}
    </Section>
  );
}
