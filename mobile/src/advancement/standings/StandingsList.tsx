import { stageNames, type Round, type Show, type Standing } from '@slam/rules';
import { Fragment } from 'react';
import { View } from 'react-native';

import { CutLine } from '@/src/advancement/standings/CutLine';
import { StandingRow } from '@/src/advancement/standings/StandingRow';
import { useOpenStanding } from '@/src/advancement/standings/useOpenStanding';
import { Section } from '@/src/components/Section';
import { Separator } from '@/src/components/Separator';

type Props = {
  title: string;
  show: Show;
  round: Round;
  rows: Standing[];
  /** The rows that a cut line runs above; the first line carries `cutCaption`. */
  cutLines?: number[];
  cutCaption?: string;
  /** For a list that mixes the groups of a round. */
  namesGroups?: boolean;
};

export function StandingsList({ title, show, round, rows, cutLines = [], cutCaption, namesGroups }: Props) {
  const open = useOpenStanding();
  const nameOf = stageNames(show);
  const correcting = round.performances.flatMap(({ id, correcting }) => (correcting ? id : []));
  return (
    <Section title={title}>
      <View>
        {rows.map((row, index) => (
          <Fragment key={row.performanceId}>
            {cutLines.includes(index) ? (
              <CutLine caption={index === cutLines[0] ? cutCaption : undefined} />
            ) : (
              index > 0 && <Separator />
            )}
            <StandingRow
              row={row}
              name={nameOf(row.participantId)}
              hasTotal={round.type === 'jury'}
              notes={[
                namesGroups && row.groupName,
                correcting.includes(row.performanceId) && 'being corrected',
              ]}
              onPress={() => open(row)}
            />
          </Fragment>
        ))}
        {cutLines.includes(rows.length) && <CutLine />}
      </View>
    </Section>
  );
}
