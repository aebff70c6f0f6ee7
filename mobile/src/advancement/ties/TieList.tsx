import { performerNames, type Show, type TieGroup } from '@slam/rules';
import { useRouter } from 'expo-router';

import { methodsUsed, tieOutcome, tieStakes, tieTitle } from '@/src/advancement/ties/words';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';
import { Text } from '@/src/components/Text';

type Props = { title: string; note?: string; show: Show; ties: TieGroup[] };

export function TieList({ title, note, show, ties }: Props) {
  const router = useRouter();
  const routes = useShowRoutes();
  const nameOf = performerNames(show);
  if (ties.length === 0) return null;
  return (
    <Section title={title} note={note}>
      {ties.map((tie) => {
        const open = tie.status === 'open';
        const heading = open && tie.atCutoff ? tieStakes(tie) : tieTitle(tie);
        return (
          <Row
            key={tie.id}
            icon={open ? 'tie' : 'check'}
            title={tie.groupName ? `${tie.groupName}: ${heading}` : heading}
            subtitle={
              tie.steps.length > 0
                ? `${methodsUsed(tie)}: ${tieOutcome(show, tie)}`
                : tie.performanceIds.map(nameOf).join(', ')
            }
            trailing={open && <Text color="accent">Resolve</Text>}
            chevron={!open}
            onPress={() => router.push(routes.tie(tie.id))}
          />
        );
      })}
    </Section>
  );
}
