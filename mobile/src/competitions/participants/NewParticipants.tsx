import {
  countOf,
  invalid,
  parseInput,
  participantInput,
  participantListInput,
  participantNamed,
  splitNames,
  splitSections,
} from '@slam/rules';

import { ConnectionBanner } from '@/src/api/ConnectionBanner';
import { useLiveShow, useShow } from '@/src/api/useShow';
import { Editor } from '@/src/competitions/Editor';
import { PoemField } from '@/src/competitions/participants/PoemField';
import { hubOf } from '@/src/competitions/routes';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';
import { SwitchRow } from '@/src/components/SwitchRow';
import { TextField } from '@/src/components/TextField';
import { useForm } from '@/src/hooks/useForm';

export function NewParticipants() {
  const show = useShow();
  const { call, competitionId } = useLiveShow();
  const form = useForm({ names: '', text: '', oneName: false });
  const { values, errors, set } = form;
  const listed = splitNames(values.names);
  const splitAtCommas = listed.length > 1 && !/[\r\n]/.test(values.names.trim());
  const stageNames = splitAtCommas && values.oneName ? [values.names] : listed;
  const several = stageNames.length > 1;

  function save() {
    const sections = splitSections(values.text);
    if (!several)
      return call(
        'addParticipant',
        competitionId,
        parseInput(participantInput, { stageName: stageNames[0], sections }),
      );
    if (sections.length > 0)
      throw invalid({ sections: 'A text belongs to one poet. Keep one name, or clear the text.' });
    return call('addParticipants', competitionId, parseInput(participantListInput, { stageNames }));
  }

  return (
    <Editor
      title="Add participants"
      backTo={hubOf(competitionId)}
      banner={<ConnectionBanner />}
      form={form}
      save={save}
    >
      <TextField
        multiline
        autoFocus
        label="Stage name"
        note="To add several at once, type or paste one name on each line."
        autoCapitalize="words"
        autoCorrect={false}
        value={values.names}
        error={errors.stageName ?? errors.stageNames}
        onChangeText={(names) => set({ names })}
        style={{ minHeight: 112 }}
      />
      {splitAtCommas && (
        <Section>
          <SwitchRow
            title="This is one name"
            value={values.oneName}
            onChange={(oneName) => set({ oneName })}
          />
        </Section>
      )}
      {(!several || values.text !== '') && (
        <PoemField text={values.text} error={errors.sections} onChange={(text) => set({ text })} />
      )}
      {several && (
        <Section title={countOf(stageNames.length, 'name')}>
          {stageNames.map((name) => (
            <Row
              key={name}
              title={name}
              value={!form.busy && participantNamed(show, name) ? 'Already in the list' : null}
            />
          ))}
        </Section>
      )}
    </Editor>
  );
}
