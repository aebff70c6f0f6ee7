import { useRouter } from 'expo-router';

import { useSessions } from '@/src/api/ApiProvider';
import { liveControlOf } from '@/src/competitions/routes';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';

/** Someone who closed the app in the middle of a show gets back in without hunting for the link. */
export function GuestReturn() {
  const router = useRouter();
  const guest = useSessions(({ guests }) => guests[0]);
  if (!guest) return null;
  return (
    <Section>
      <Row
        chevron
        icon="link"
        title="Return to Live control"
        subtitle="With the control link that you opened last"
        onPress={() => router.push(liveControlOf(guest.competitionId))}
      />
    </Section>
  );
}
