import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSessions } from '@/src/api/ApiProvider';
import { createClient } from '@/src/api/client';

/** The signed-in organizer with a client for their session, or null. */
export function useAccount() {
  const organizer = useSessions((sessions) => sessions.organizer);
  const expire = useSessions((sessions) => sessions.expire);
  return useMemo(
    () => organizer && { ...organizer, client: createClient(organizer, () => expire(organizer.token)) },
    [organizer, expire],
  );
}

/** The organizer's competitions. Their own control link does not leave them a guest in any of these. */
export function useCompetitions() {
  const account = useAccount();
  const forgetGuests = useSessions((sessions) => sessions.forgetGuests);
  return useQuery({
    queryKey: ['competitions', account?.user.id],
    enabled: account !== null,
    async queryFn() {
      const competitions = (await account?.client.listCompetitions()) ?? [];
      forgetGuests(competitions.map(({ id }) => id));
      return competitions;
    },
  });
}
