import { listInWords } from '@slam/rules';

import { openWebsite } from '@/src/account/openWebsite';
import { useLiveShow, useShowPart } from '@/src/api/useShow';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';

export function WebsiteSection() {
  const { serverUrl } = useLiveShow();
  const { id, hosts, logoId } = useShowPart((show) => show.competition);
  const rounds = useShowPart((show) => show.rounds);
  const groups = rounds
    .filter((round) => round.groups.length > 0)
    .map((round) => `${round.name}: ${round.groups.map(({ name }) => name).join(', ')}`);
  const withSelection = rounds.filter(({ textSelection }) => Object.keys(textSelection).length > 0);
  const settings = {
    Hosts: listInWords(hosts) || 'None',
    Groups: groups.join('\n') || 'None',
    'Text selection':
      withSelection.length > 0
        ? `Set for ${listInWords(withSelection.map(({ name }) => name))}`
        : 'All sections',
    Logo: logoId ? 'Uploaded' : 'None',
  };
  return (
    <Section title="Set on the website">
      {Object.entries(settings).map(([title, value]) => (
        <Row key={title} title={title} {...(value.length > 20 ? { subtitle: value } : { value })} />
      ))}
      <Row
        title="Manage on website"
        icon="external"
        tone="accent"
        onPress={() => openWebsite(`${serverUrl}/manage/${id}`)}
      />
    </Section>
  );
}
