import type { ComponentChildren } from 'preact';
import { useContext, useId } from 'preact/hooks';

import { FieldMessagesContext } from './Form';

type ControlProps = { id: string; name: string; 'aria-invalid': boolean; 'aria-describedby': string };
type Props = { name: string; label: string; hint?: string };

/** A label, a control, and under it the hint or what is wrong. */
export function Field({
  name,
  label,
  hint,
  control,
}: Props & { control: (props: ControlProps) => ComponentChildren }) {
  const id = useId();
  const message = useContext(FieldMessagesContext)[name];
  return (
    <div class="field">
      <label for={id}>{label}</label>
      {control({ id, name, 'aria-invalid': Boolean(message), 'aria-describedby': `${id}-note` })}
      <small id={`${id}-note`} role={message ? 'alert' : undefined}>
        {message ?? hint}
      </small>
    </div>
  );
}

const KINDS = {
  name: { type: 'text', autocomplete: 'name' },
  email: { type: 'email', autocomplete: 'username' },
  password: { type: 'password', autocomplete: 'current-password' },
  newPassword: { type: 'password', autocomplete: 'new-password' },
} as const;

export function TextField({
  kind,
  initial,
  ...field
}: Props & { kind: keyof typeof KINDS; initial?: string }) {
  return (
    <Field {...field} control={(props) => <input {...props} {...KINDS[kind]} defaultValue={initial} />} />
  );
}
