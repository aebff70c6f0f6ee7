import { useCall, useShowPart } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';

export function FinishSection() {
  const call = useCall();
  const { id, status } = useShowPart((show) => show.competition);
  const { run, busy } = useWrite();
  if (status === 'draft') return null;
  const finished = status === 'finished';
  return (
    <Section>
      <Row
        title={finished ? 'Resume competition' : 'Finish competition'}
        icon={finished ? 'undo' : 'check'}
        tone="accent"
        disabled={busy}
        onPress={() => run(() => call('updateCompetition', id, { status: finished ? 'live' : 'finished' }))}
      />
    </Section>
  );
}
