import {
  findParticipant,
  parseInput,
  participantPatch,
  splitSections,
  whyParticipantStays,
  type Participant,
} from '@slam/rules';

import { ConnectionBanner } from '@/src/api/ConnectionBanner';
import { useCall, useShowPart } from '@/src/api/useShow';
import { Editor } from '@/src/competitions/Editor';
import { MissingRecord } from '@/src/competitions/MissingRecord';
import { PoemField } from '@/src/competitions/participants/PoemField';
import { hubOf } from '@/src/competitions/routes';
import { TextField } from '@/src/components/TextField';
import { useForm } from '@/src/hooks/useForm';
import { useLastKnown } from '@/src/hooks/useLastKnown';

export function EditParticipant({ participantId }: { participantId: string }) {
  const participant = useLastKnown(useShowPart((show) => findParticipant(show, participantId)));
  return participant ? <ParticipantEditor {...participant} /> : <MissingRecord what="participant" />;
}

function ParticipantEditor({ id, competitionId, stageName, sections }: Participant) {
  const call = useCall();
  const obstacle = useShowPart((show) => whyParticipantStays(show, id));
  const form = useForm({ stageName, text: sections.join('\n\n') });
  const { values, edits, errors, set } = form;

  function save() {
    const patch = {
      stageName: edits.stageName,
      sections: edits.text === undefined ? undefined : splitSections(edits.text),
    };
    return call('updateParticipant', id, parseInput(participantPatch, patch));
  }

  return (
    <Editor
      title="Edit participant"
      backTo={hubOf(competitionId)}
      banner={<ConnectionBanner />}
      form={form}
      save={save}
      deletion={{
        label: 'Delete participant',
        name: stageName,
        consequence: 'They leave every round, and their text is deleted.',
        obstacle,
        run: () => call('deleteParticipant', id, {}),
      }}
    >
      <TextField
        label="Stage name"
        autoCapitalize="words"
        autoCorrect={false}
        value={values.stageName}
        error={errors.stageName}
        onChangeText={(name) => set({ stageName: name })}
      />
      <PoemField text={values.text} error={errors.sections} onChange={(text) => set({ text })} />
    </Editor>
  );
}
