import { countOf } from '@slam/rules';
import { useRouter } from 'expo-router';

import { useLiveShow, useShowPart } from '@/src/api/useShow';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';

export function ParticipantsSection() {
  const router = useRouter();
  const { competitionId } = useLiveShow();
  const participants = useShowPart((show) => show.participants);
  const rounds = useShowPart((show) => show.rounds);
  const performing = new Set(
    rounds.flatMap(({ performances }) => performances.map((slot) => slot.participantId)),
  );
  const open = (id: string) => router.push(`/competitions/${competitionId}/participants/${id}`);
  return (
    <Section
      title="Participants"
      note={
        participants.length === 0
          ? 'Start here: add the poets, and the first round is filled with them.'
          : null
      }
    >
      {participants.map(({ id, stageName, sections }) => (
        <Row
          key={id}
          chevron
          title={stageName}
          subtitle={rounds.length > 0 && !performing.has(id) ? 'In no round yet' : null}
          value={sections.length > 0 ? countOf(sections.length, 'section') : null}
          onPress={() => open(id)}
        />
      ))}
      <Row title="Add participants" icon="add" tone="accent" onPress={() => open('new')} />
    </Section>
  );
}
