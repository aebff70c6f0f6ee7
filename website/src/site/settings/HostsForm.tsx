import { splitNames } from '@slam/rules';
import { useState } from 'preact/hooks';

import { Field } from '../parts/Field';
import { Form } from '../parts/Form';
import type { SettingProps } from './settingProps';

export function HostsForm({ api, show: { competition }, reload }: SettingProps) {
  const [draft, setDraft] = useState<string | null>(null);

  async function save() {
    if (draft === null) return;
    await api.call('updateCompetition', competition.id, { hosts: splitNames(draft) });
    await reload();
    setDraft(null);
  }

  return (
    <Form submitLabel="Save hosts" doneMessage="Saved" unsaved={draft !== null} onSubmit={save}>
      <Field
        name="hosts"
        label="Names, one on each line"
        control={(props) => (
          <textarea
            {...props}
            rows={3}
            value={draft ?? competition.hosts.join('\n')}
            onInput={({ currentTarget }) => setDraft(currentTarget.value)}
          />
        )}
      />
    </Form>
  );
}
