import { useEffect, useRef, useState } from 'preact/hooks';

import { RequestFailure, requestJson } from '../common/request';
import { Notice } from './Notice';
import { useCountdown } from './useCountdown';
import type { ProjectorSession } from './useProjection';

type Props = {
  linkToken: string;
  onAdmitted: (session: ProjectorSession) => void;
  onDeadLink: () => void;
};

export function PinEntry({ linkToken, onAdmitted, onDeadLink }: Props) {
  const field = useRef<HTMLInputElement>(null);
  const [pin, setPin] = useState('');
  const [problem, setProblem] = useState('');
  const [sending, setSending] = useState(false);
  const [blockedSec, blockFor] = useCountdown();
  const blocked = blockedSec > 0;

  useEffect(() => field.current?.focus(), [blocked, sending]);

  async function submit(event: Event) {
    event.preventDefault();
    setSending(true);
    setProblem('');
    try {
      onAdmitted(await requestJson(`/links/projector/${linkToken}`, { method: 'POST', body: { pin } }));
    } catch (error) {
      if (!(error instanceof RequestFailure)) throw error;
      if (error.status === 404) return onDeadLink();
      if (error.status === 401 || error.status === 429) setPin('');
      if (error.retryAfterSec > 0) blockFor(error.retryAfterSec);
      else setProblem(error.message);
    } finally {
      setSending(false);
    }
  }

  return (
    <Notice title="Projector" advice="Enter the PIN shown under Share in the app.">
      <form onSubmit={submit}>
        <label for="pin">PIN</label>
        <input
          id="pin"
          ref={field}
          type="text"
          inputMode="numeric"
          autocomplete="off"
          placeholder="····"
          aria-describedby="problem"
          value={pin}
          disabled={blocked}
          readOnly={sending}
          onInput={({ currentTarget }) => {
            currentTarget.value = currentTarget.value.replace(/\D/g, '').slice(0, 4);
            setPin(currentTarget.value);
          }}
        />
        <button class="button primary" disabled={blocked || sending}>
          Open display
        </button>
        <p id="problem" role="alert">
          {blocked ? `Too many wrong PINs. Try again in ${blockedSec} s.` : problem}
        </p>
      </form>
    </Notice>
  );
}
