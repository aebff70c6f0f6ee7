import { countOf, formatDate, type Round } from '@slam/rules';

import { LinkRow } from '../parts/LinkRow';
import { Page } from '../parts/Page';
import { Section } from '../parts/Section';
import { HostsForm } from './HostsForm';
import { LogoPicker } from './LogoPicker';
import type { SettingProps } from './settingProps';

function summaryOf({ performances, groups, textSelection }: Round): string {
  const selections = Object.keys(textSelection).length;
  return [
    countOf(performances.length, 'performer'),
    groups.length > 0 ? countOf(groups.length, 'group') : 'no groups',
    selections > 0 ? `texts chosen for ${selections}` : 'all texts',
  ].join(' · ');
}

export function CompetitionPage(props: SettingProps) {
  const { competition, rounds } = props.show;
  const here = `/manage/${competition.id}`;
  return (
    <Page
      title={competition.name}
      subtitle={`${formatDate(competition.date)} · Changes reach phones and projector at once.`}
      back={{ href: '/manage', label: 'All competitions' }}
    >
      <Section title="Groups and text selection">
        {rounds.length === 0 ? (
          <p class="card">These are set for each round. Add a round in the app first.</p>
        ) : (
          <ul class="list">
            {rounds.map((round) => (
              <LinkRow
                key={round.id}
                href={`${here}/rounds/${round.id}`}
                title={round.name}
                detail={summaryOf(round)}
              />
            ))}
          </ul>
        )}
      </Section>
      <Section title="Hosts" footnote="Shown on the title screen.">
        <HostsForm {...props} />
      </Section>
      <Section
        title="Logo"
        footnote="PNG, JPEG or WebP, up to 2 MB. Shown on black, on the title and break screens."
      >
        <LogoPicker {...props} />
      </Section>
      <Section title="After the show">
        <ul class="list">
          <LinkRow
            href={`${here}/results`}
            title="Results"
            detail="Every mark and place, to print or as CSV"
          />
        </ul>
      </Section>
    </Page>
  );
}
