import NetInfo from '@react-native-community/netinfo';
import { Refusal } from '@slam/rules';
import { useQueryClient } from '@tanstack/react-query';
import { Redirect, useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useSessions } from '@/src/api/ApiProvider';
import { createLiveShow, type LiveShow, type LiveState, type Seat } from '@/src/api/liveShow';
import { LiveShowContext } from '@/src/api/useShow';
import { Screen } from '@/src/components/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/src/components/States';

const DEAD_ENDS = {
  revoked: {
    title: 'Link no longer valid',
    message: 'The organizer replaced this control link. Ask for the new one; marks typed here are kept.',
  },
  gone: { title: 'Competition not found', message: 'It was deleted, or it belongs to another account.' },
};

type Props = { competitionId: string; children: ReactNode };

/** Connects to one competition, and draws its children only while there is a show to draw. */
export function ShowGate({ competitionId, children }: Props) {
  const guest = useSessions(({ guests }) => guests.find((seat) => seat.competitionId === competitionId));
  const organizer = useSessions((sessions) => sessions.organizer);
  const session = guest ?? organizer;
  if (!session) return <Redirect href="/sign-in" />;
  const { serverUrl, token } = session;
  const seat: Seat = { serverUrl, token, competitionId, role: guest ? 'guest' : 'organizer' };
  return (
    <ConnectedGate key={`${competitionId} ${token}`} seat={seat}>
      {children}
    </ConnectedGate>
  );
}

function phaseOf({ show, error, status }: LiveState) {
  if (status === 'sessionEnded') return 'revoked';
  const denied = error instanceof Refusal && [403, 404, 422].includes(error.status);
  if (status === 'competitionGone' || denied) return 'gone';
  return show ? 'ready' : error ? 'failed' : 'loading';
}

function followDevice(live: LiveShow) {
  let wasInBackground = false;
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active' && wasInBackground) live.resync();
    if (state !== 'inactive') wasInBackground = state === 'background';
  });
  const stopHints = NetInfo.addEventListener(live.check);
  return () => {
    appState.remove();
    stopHints();
  };
}

function ConnectedGate({ seat, children }: { seat: Seat; children: ReactNode }) {
  const router = useRouter();
  const queries = useQueryClient();
  const expire = useSessions((sessions) => sessions.expire);
  const forgetGuests = useSessions((sessions) => sessions.forgetGuests);
  const [live] = useState(() => createLiveShow(seat, queries));
  const phase = useStore(live.store, phaseOf);
  const failure = useStore(live.store, ({ show, error }) => (show ? null : error));

  useEffect(() => live.start(), [live]);
  useEffect(() => followDevice(live), [live]);
  useEffect(() => {
    if (phase === 'revoked') expire(seat.token);
  }, [phase, expire, seat.token]);

  function leave() {
    router.dismissTo('/');
    forgetGuests([seat.competitionId]);
  }

  if (phase === 'ready') return <LiveShowContext value={live}>{children}</LiveShowContext>;
  if (phase === 'gone' || (phase === 'revoked' && seat.role === 'guest')) {
    return (
      <Screen title="Competition" left={null}>
        <EmptyState icon="link" {...DEAD_ENDS[phase]} action={{ label: 'Leave', onPress: leave }} />
      </Screen>
    );
  }
  return (
    <Screen title="Competition">
      {failure ? <ErrorState message={failure.message} onRetry={live.reload} /> : <LoadingState />}
    </Screen>
  );
}
