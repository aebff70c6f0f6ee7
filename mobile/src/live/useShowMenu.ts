import { runningRound, type Round } from '@slam/rules';
import { useRouter } from 'expo-router';

import { useMenu, type MenuItem } from '@/src/advancement/useMenu';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { useCall, useIsOffline, useLatestShow, useRole } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';

/** The way to every round. Guests have no other, since they have no hub. */
export function useShowMenu() {
  const router = useRouter();
  const routes = useShowRoutes();
  const latestShow = useLatestShow();
  const role = useRole();
  const offline = useIsOffline();
  const call = useCall();
  const { run } = useWrite();
  const openMenu = useMenu();

  return () => {
    const show = latestShow();
    const running = runningRound(show);
    const itemFor = ({ id, name, status, type }: Round): MenuItem | false => {
      if (status === 'pending') {
        const onPress = () => run(() => call('startRound', id, {}));
        return { label: `Start ${name}`, disabled: offline || running !== undefined, onPress };
      }
      const label = `${name}: ${status === 'ended' ? 'results' : 'standings so far'}`;
      const worthSeeing = status === 'ended' || type !== 'unscored';
      return worthSeeing && { label, onPress: () => router.navigate(routes.advancement(id)) };
    };
    const blocked = running && show.rounds.some(({ status }) => status === 'pending');
    return openMenu(
      {
        title: show.competition.name,
        message: blocked ? `End ${running.name} to start another round.` : undefined,
      },
      [
        ...show.rounds.map(itemFor),
        role === 'organizer' && {
          label: 'Share links',
          onPress: () => router.navigate(`/competitions/${show.competition.id}/share`),
        },
      ],
    );
  };
}
