import { competitionPatch, isJuryFrozen, parseInput, type CompetitionInput } from '@slam/rules';
import { useRouter } from 'expo-router';

import { ConnectionBanner } from '@/src/api/ConnectionBanner';
import { useLiveShow, useShowPart } from '@/src/api/useShow';
import { CompetitionFields } from '@/src/competitions/CompetitionFields';
import { Editor } from '@/src/competitions/Editor';
import { hubOf } from '@/src/competitions/routes';
import { useForm } from '@/src/hooks/useForm';

export function EditCompetition() {
  const router = useRouter();
  const { call, client } = useLiveShow();
  const competition = useShowPart((show) => show.competition);
  const juryFrozen = useShowPart(isJuryFrozen);
  const form = useForm<CompetitionInput>(competition);
  return (
    <Editor
      title="Edit competition"
      backTo={hubOf(competition.id)}
      banner={<ConnectionBanner />}
      form={form}
      save={() => call('updateCompetition', competition.id, parseInput(competitionPatch, form.edits))}
      deletion={{
        label: 'Delete competition',
        name: competition.name,
        consequence: 'Its rounds, participants, scores and links go with it. This cannot be undone.',
        run: () => client.deleteCompetition(competition.id),
        then: () => router.dismissTo('/'),
      }}
    >
      <CompetitionFields form={form} juryFrozen={juryFrozen} />
    </Editor>
  );
}
