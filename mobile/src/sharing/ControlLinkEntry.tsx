import { Refusal } from '@slam/rules';
import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useSessions } from '@/src/api/ApiProvider';
import { isTemporary } from '@/src/api/request';
import { liveControlOf } from '@/src/competitions/routes';
import { useNotice } from '@/src/components/Notices';
import { Screen } from '@/src/components/Screen';
import { ErrorState, LoadingState } from '@/src/components/States';

type Props = { token: string; server?: string };

/** The installed app exists only on phones, and refuses a server on plain HTTP. */
function couldOpenInApp(): boolean {
  return Platform.OS === 'web' && isSecureContext && /Android|iPhone|iPad/.test(navigator.userAgent);
}

export function ControlLinkEntry({ token, server }: Props) {
  const notify = useNotice();
  const enterAsGuest = useSessions((sessions) => sessions.enterAsGuest);
  const {
    data: competitionId,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['control link', token, server],
    queryFn: () => enterAsGuest(token, server),
  });

  useEffect(() => {
    if (!competitionId || !couldOpenInApp()) return;
    const deepLink = `slamscoring://control/${token}?server=${encodeURIComponent(location.origin)}`;
    notify('Have the app installed?', {
      tone: 'info',
      action: { label: 'Open in the app', onPress: () => openURL(deepLink) },
    });
  }, [competitionId, token, notify]);

  if (competitionId) return <Redirect href={liveControlOf(competitionId)} />;
  return (
    <Screen title="Control link">
      {!error || isFetching ? (
        <LoadingState label="Checking the link" />
      ) : isTemporary(error) ? (
        <ErrorState title="Could not check the link" message={error.message} onRetry={refetch} />
      ) : (
        <ErrorState
          title="This link does not work"
          message={
            (error instanceof Refusal && error.body.fields?.server) ||
            'It is incomplete, or the organizer has replaced it. Ask for the current control link.'
          }
        />
      )}
    </Screen>
  );
}
