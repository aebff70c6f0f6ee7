import { useCallback, useState } from 'preact/hooks';

import { useStored } from '../common/useStored';
import { Display } from './Display';
import { Notice } from './Notice';
import { PinEntry } from './PinEntry';
import type { Ending, ProjectorSession } from './useProjection';

const ENDINGS: Record<Ending, { title: string; advice: string }> = {
  sessionEnded: {
    title: 'This link no longer works',
    advice: 'Open the current projector link from Share in the app.',
  },
  competitionGone: {
    title: 'This competition was deleted',
    advice: 'Open the projector link of another competition.',
  },
};

type Props = { linkToken: string };

export function Projector({ linkToken }: Props) {
  const [session, storeSession] = useStored<ProjectorSession>(`slam.projector.${linkToken}`);
  const [ending, setEnding] = useState<Ending | null>(null);
  const end = useCallback(
    (reason: Ending) => {
      setEnding(reason);
      storeSession(null);
    },
    [storeSession],
  );

  if (ending) return <Notice {...ENDINGS[ending]} />;
  if (session) return <Display session={session} onEnd={end} />;
  return <PinEntry linkToken={linkToken} onAdmitted={storeSession} onDeadLink={() => end('sessionEnded')} />;
}
