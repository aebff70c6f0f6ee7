import { useState } from 'react';

import type { XoVote } from '@slam/rules';

import { withPick, withToggled } from '@/src/advancement/ties/votes';
import { XoGrid } from '@/src/advancement/ties/XoGrid';
import { Section } from '@/src/components/Section';
import { SwitchRow } from '@/src/components/SwitchRow';
import { haptics } from '@/src/theme/haptics';

type Props = {
  performers: { id: string; title: string }[];
  jurySize: number;
  votes: XoVote[];
  onChange: (votes: XoVote[]) => void;
};

export function XoVoting({ performers, jurySize, votes, onChange }: Props) {
  const [picking, setPicking] = useState(true);
  const ids = performers.map(({ id }) => id);
  return (
    <>
      <XoGrid
        title={picking ? 'Tap each juror’s pick' : 'Tap for X, again for O'}
        performers={performers}
        jurySize={jurySize}
        votes={votes}
        onPress={(juror, id) => {
          haptics.selection();
          onChange(picking ? withPick(votes, juror, id, ids) : withToggled(votes, juror, id));
        }}
      />
      <Section note="A pick gives X to one performer and O to the rest. The most X wins.">
        <SwitchRow title="One pick per juror" value={picking} onChange={setPicking} />
      </Section>
    </>
  );
}
