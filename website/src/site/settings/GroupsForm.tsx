import { countOf, LIMITS, listInWords, stageNames } from '@slam/rules';
import { useState } from 'preact/hooks';

import { Field } from '../parts/Field';
import { Form } from '../parts/Form';
import { groupIndexOf, groupsOf, planOf, splitEvenly, type GroupPlan } from './groupPlan';
import type { RoundSettingProps } from './settingProps';

function FixedGroups({ show, round }: Pick<RoundSettingProps, 'show' | 'round'>) {
  const nameOf = stageNames(show);
  return (
    <div class="card">
      {round.groups.map(({ name, participantIds }) => (
        <p key={name}>
          <strong>{name}:</strong> {listInWords(participantIds.map(nameOf))}
        </p>
      ))}
      <p>
        {round.status === 'pending'
          ? 'Add at least two performers to this round in the app, then split them here.'
          : 'This round has started, so its groups cannot change.'}
      </p>
    </div>
  );
}

export function GroupsForm({ api, show, round, reload }: RoundSettingProps) {
  const [draft, setDraft] = useState<GroupPlan | null>(null);
  const lineup = round.performances.map(({ participantId }) => participantId);
  const editable = round.status === 'pending' && (lineup.length > 1 || round.groups.length > 0);
  if (!editable) return <FixedGroups show={show} round={round} />;

  const plan = draft ?? planOf(round);
  const groups = groupsOf(plan, lineup);
  const nameOf = stageNames(show);
  const most = Math.min(lineup.length, LIMITS.groups);
  const counts = Array.from({ length: most + 1 }, (_, count) => count).filter(
    (count) => count !== 1 || groups.length === 1,
  );

  async function save() {
    await api.call('setGroups', round.id, { groups });
    await reload();
    setDraft(null);
  }

  return (
    <Form submitLabel="Save groups" doneMessage="Saved" unsaved={draft !== null} onSubmit={save}>
      <Field
        name="count"
        label="Split into"
        control={(props) => (
          <select
            {...props}
            value={groups.length}
            onChange={({ currentTarget }) => setDraft(splitEvenly(plan, lineup, Number(currentTarget.value)))}
          >
            {counts.map((count) => (
              <option key={count} value={count}>
                {count === 0 ? 'No groups' : countOf(count, 'group')}
              </option>
            ))}
          </select>
        )}
      />
      {groups.length > 0 && (
        <>
          <div class="pairs">
            {groups.map(({ name, participantIds }, index) => (
              <Field
                key={index}
                name={`group-${index}`}
                label={`Name of group ${index + 1}`}
                hint={countOf(participantIds.length, 'performer')}
                control={(props) => (
                  <input
                    {...props}
                    type="text"
                    value={name}
                    onInput={({ currentTarget }) =>
                      setDraft({ ...plan, names: plan.names.with(index, currentTarget.value) })
                    }
                  />
                )}
              />
            ))}
          </div>
          <ul class="lines">
            {lineup.map((id) => (
              <li key={id} class="row">
                <label for={id}>{nameOf(id)}</label>
                <select
                  id={id}
                  value={groupIndexOf(plan, id)}
                  onChange={({ currentTarget }) =>
                    setDraft({ ...plan, indexes: { ...plan.indexes, [id]: Number(currentTarget.value) } })
                  }
                >
                  {plan.names.map((name, index) => (
                    <option key={index} value={index}>
                      {name}
                    </option>
                  ))}
                </select>
              </li>
            ))}
          </ul>
        </>
      )}
    </Form>
  );
}
