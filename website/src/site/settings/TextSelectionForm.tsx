import { getParticipant } from '@slam/rules';
import { useState } from 'preact/hooks';

import { Form } from '../parts/Form';
import { SectionPicker, type Selection } from './SectionPicker';
import type { RoundSettingProps } from './settingProps';

export function TextSelectionForm({ api, show, round, reload }: RoundSettingProps) {
  const [draft, setDraft] = useState<Record<string, Selection>>({});
  const prepared = round.performances.length === 0;
  const candidates = prepared
    ? show.participants
    : round.performances.map(({ participantId }) => getParticipant(show, participantId));
  const authors = candidates.filter(({ sections }) => sections.length > 0);
  if (authors.length === 0)
    return <p class="card">Nobody here has a text. Add it to the participant in the app.</p>;

  const selections = { ...round.textSelection, ...draft };

  async function save() {
    for (const { id } of authors) {
      const sectionIndexes = draft[id];
      if (sectionIndexes !== undefined)
        await api.call('selectText', round.id, { participantId: id, sectionIndexes });
    }
    await reload();
    setDraft({});
  }

  return (
    <Form
      submitLabel="Save text selection"
      doneMessage="Saved"
      unsaved={Object.keys(draft).length > 0}
      onSubmit={save}
    >
      {prepared && <p>This round has no line-up yet. What you choose applies to whoever reaches it.</p>}
      <ul class="lines">
        {authors.map((participant) => (
          <SectionPicker
            key={participant.id}
            participant={participant}
            selection={selections[participant.id] ?? null}
            onChange={(selection) => setDraft({ ...draft, [participant.id]: selection })}
          />
        ))}
      </ul>
    </Form>
  );
}
