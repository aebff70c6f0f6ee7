import type { FieldMessages } from '@slam/rules';
import { createContext, type ComponentChildren } from 'preact';
import { useEffect, useRef } from 'preact/hooks';

import { useAction } from './useAction';

export const FieldMessagesContext = createContext<FieldMessages>({});

type Props = {
  /** Gets the named fields. A `Refusal` that it throws is shown, and the fields keep their text. */
  onSubmit: (values: Record<string, FormDataEntryValue>, form: HTMLFormElement) => Promise<unknown>;
  submitLabel: string;
  doneMessage?: string;
  /** Makes the browser ask before the page is left. */
  unsaved?: boolean;
  destructive?: boolean;
  children?: ComponentChildren;
};

export function Form({ onSubmit, submitLabel, doneMessage, unsaved, destructive, children }: Props) {
  const form = useRef<HTMLFormElement>(null);
  const focusedAtSubmit = useRef<Element | null>(null);
  const { busy, done, failure, run } = useAction();
  const fields = failure?.body.fields ?? {};
  const shownAtField = Object.keys(fields).some((name) => form.current?.elements.namedItem(name));

  useEffect(() => {
    if (busy) return;
    const next = form.current?.querySelector('[aria-invalid=true]') ?? focusedAtSubmit.current;
    if (next instanceof HTMLElement) next.focus();
  }, [busy, failure]);

  useEffect(() => {
    if (!unsaved) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return (
    <form
      ref={form}
      class="card"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        focusedAtSubmit.current = document.activeElement;
        const element = event.currentTarget;
        void run(() => onSubmit(Object.fromEntries(new FormData(element)), element));
      }}
    >
      {/* What was typed during a save would be overwritten by its result. */}
      <fieldset disabled={busy}>
        <FieldMessagesContext.Provider value={fields}>{children}</FieldMessagesContext.Provider>
      </fieldset>
      {failure && !shownAtField && <p role="alert">{failure.message}</p>}
      <div class="actions">
        <button class={destructive ? 'button destructive' : 'button primary'} aria-busy={busy}>
          {submitLabel}
        </button>
        <span role="status">{unsaved ? 'Not saved yet' : done && doneMessage}</span>
      </div>
    </form>
  );
}
