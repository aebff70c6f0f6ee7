import { openChannel } from '@slam/channel';
import type { DisplayState, Frame } from '@slam/rules';
import { useLayoutEffect, useState } from 'preact/hooks';

export type ProjectorSession = { token: string; competitionId: string };
export type Ending = 'sessionEnded' | 'competitionGone';
export type Projection = { frame: Frame; display: DisplayState; serverNow: () => number };

/** The last thing that the server said to draw. It is kept while the connection is down. */
export function useProjection(session: ProjectorSession, onEnd: (ending: Ending) => void) {
  const [projection, setProjection] = useState<Projection | null>(null);
  const [offline, setOffline] = useState(false);

  // A layout effect, so that the socket does not wait for the first paint.
  useLayoutEffect(() => {
    const channel = openChannel({
      ...session,
      serverUrl: location.origin,
      onState: ({ frame, display }) => frame && setProjection({ frame, display, serverNow: channel.now }),
      onStatus: (status) =>
        status === 'sessionEnded' || status === 'competitionGone'
          ? onEnd(status)
          : setOffline(status === 'offline'),
    });
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('visibilitychange', () => document.hidden || channel.resync(), { signal });
    addEventListener('offline', channel.check, { signal });
    return () => {
      listening.abort();
      channel.close();
    };
  }, [session, onEnd]);

  return { projection, offline };
}
