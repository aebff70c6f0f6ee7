import { followUpOf, isLastRound, type Round, type Show } from '@slam/rules';
import { useRouter } from 'expo-router';

import { useMenu } from '@/src/advancement/useMenu';
import { useProjectRound } from '@/src/advancement/useProjectRound';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { useCall, useIsOffline } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import { RoundButton } from '@/src/components/RoundButton';

type Props = { show: Show; round: Round; onChangeCount: () => void };

/** The header's buttons: these standings to the projector, and the round's menu. */
export function RoundActions({ show, round, onChangeCount }: Props) {
  const router = useRouter();
  const routes = useShowRoutes();
  const call = useCall();
  const offline = useIsOffline();
  const openMenu = useMenu();
  const { run } = useWrite();
  const { projected, project } = useProjectRound(round, 'interim');
  const ranked = round.type !== 'unscored';
  const followUp = followUpOf(show, round);
  const others = show.rounds.filter(
    (other) => other !== round && other.type !== 'unscored' && other.status !== 'pending',
  );

  async function reopen() {
    if (await run(() => call('reopenRound', round.id, {}))) router.dismissTo(routes.live);
  }

  const showMenu = () =>
    openMenu(
      {
        title: round.name,
        message:
          followUp &&
          `${followUp.name} follows from this round, so its number of places is fixed and it cannot be reopened. Its scores can still be corrected.`,
      },
      [
        ranked && {
          label: 'Change number who advance',
          disabled: offline || Boolean(followUp),
          onPress: onChangeCount,
        },
        round.status === 'ended' && {
          label: 'Reopen round',
          disabled: offline || Boolean(followUp),
          onPress: reopen,
        },
        ...others.map(({ id, name }) => ({
          label: `Standings of ${name}`,
          onPress: () => router.setParams({ roundId: id }),
        })),
      ],
    );

  return (
    <>
      {ranked && !isLastRound(round) && (
        <RoundButton
          label={projected ? 'On projector' : 'Show on projector'}
          text={projected ? 'On projector' : 'Show on projector'}
          icon={projected ? 'check' : 'projector'}
          disabled={offline}
          onPress={project}
        />
      )}
      <RoundButton label="More" icon="more" onPress={showMenu} />
    </>
  );
}
