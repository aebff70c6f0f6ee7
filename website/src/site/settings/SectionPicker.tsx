import { countOf, type Participant } from '@slam/rules';
import { useState } from 'preact/hooks';

/** Null is all, also those that are written later. */
export type Selection = number[] | null;

type Props = { participant: Participant; selection: Selection; onChange: (selection: Selection) => void };

export function SectionPicker({ participant: { stageName, sections }, selection, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const chosen = selection ?? [...sections.keys()];

  function toggle(index: number) {
    const next = chosen.includes(index) ? chosen.filter((other) => other !== index) : [...chosen, index];
    onChange(next.length === sections.length ? null : next);
  }

  return (
    <li>
      <details onToggle={({ currentTarget }) => setOpen(currentTarget.open)}>
        <summary class="row">
          <span>{stageName}</span>
          <small>
            {chosen.length} of {countOf(sections.length, 'section')}
          </small>
        </summary>
        {open && (
          <div class="sections" role="group" aria-label={`Sections of ${stageName}`}>
            {sections.map((text, index) => (
              <label key={index}>
                <input type="checkbox" checked={chosen.includes(index)} onChange={() => toggle(index)} />
                <span dir="auto">{text}</span>
              </label>
            ))}
            <div class="actions">
              <button class="button" type="button" onClick={() => onChange(null)}>
                All
              </button>
              <button class="button" type="button" onClick={() => onChange([])}>
                None
              </button>
            </div>
          </div>
        )}
      </details>
    </li>
  );
}
