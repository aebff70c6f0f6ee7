import { countOf } from '@slam/rules';

import { Page, type BackLink } from '../parts/Page';
import { Section } from '../parts/Section';
import { GroupsForm } from './GroupsForm';
import type { RoundSettingProps } from './settingProps';
import { TextSelectionForm } from './TextSelectionForm';

export function RoundPage({ back, ...props }: RoundSettingProps & { back: BackLink }) {
  const { name, performances, status, advanceCount } = props.round;
  const seats = advanceCount > 0 ? `, and the best ${advanceCount} of each go on` : '';
  return (
    <Page title={name} subtitle={`${countOf(performances.length, 'performer')} · ${status}`} back={back}>
      <Section title="Groups" footnote={`Each group is ranked on its own${seats}.`}>
        <GroupsForm {...props} />
      </Section>
      <Section title="Text selection" footnote="The host pages through the ticked sections in this round.">
        <TextSelectionForm {...props} />
      </Section>
    </Page>
  );
}
