import { useRouter } from 'expo-router';

import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { Badge } from '@/src/components/Badge';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';
import { DRAFT_BADGES } from '@/src/scoring/draftBadges';
import { useUnsentLocks } from '@/src/scoring/useDrafts';

/** Locks that do not count yet, and whose performers are not in the list on the screen. */
export function UnsentLocks({ shownRoundId }: { shownRoundId: string | undefined }) {
  const router = useRouter();
  const routes = useShowRoutes();
  const locks = useUnsentLocks().filter(({ roundId }) => !roundId || roundId !== shownRoundId);
  if (locks.length === 0) return null;
  return (
    <Section>
      {locks.map(({ performanceId, stageName, state }) => (
        <Row
          key={performanceId}
          title={stageName}
          trailing={<Badge {...DRAFT_BADGES[state]} />}
          chevron
          onPress={() => router.navigate(routes.score(performanceId))}
        />
      ))}
    </Section>
  );
}
