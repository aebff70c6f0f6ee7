import { blockingTies, chainOf, goLiveTarget, type Round, type Show } from '@slam/rules';
import { useRouter } from 'expo-router';

import { useProjectRound } from '@/src/advancement/useProjectRound';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { useCall, useIsOffline, useRole } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import { Button, type ButtonKind } from '@/src/components/Button';
import { useSettling } from '@/src/hooks/useSettling';

type Props = { show: Show; round: Round };

/** The buttons under an ended round that nobody advances from. */
export function Finale({ show, round }: Props) {
  const router = useRouter();
  const routes = useShowRoutes();
  const offline = useIsOffline();
  const role = useRole();
  const { projected, project, busy } = useProjectRound(round, 'final');
  const target = goLiveTarget(show);
  const next = target?.step === 'review' ? undefined : target?.round;
  const ranked = round.type !== 'unscored';
  const kind = ranked && !projected ? 'secondary' : 'primary';
  const goOn = () => router.dismissTo(routes.live);
  return (
    <>
      {ranked && (
        <Button
          kind={projected ? 'secondary' : 'primary'}
          icon={projected ? 'check' : 'final'}
          label={projected ? 'On projector' : 'Show final standings'}
          busy={busy}
          disabled={offline}
          onPress={project}
        />
      )}
      {next && next !== round && <Button kind={kind} label={`Continue with ${next.name}`} onPress={goOn} />}
      {role === 'organizer' && (!next || next === round) && (
        <FinishButton show={show} round={round} kind={kind} />
      )}
    </>
  );
}

function FinishButton({ show, round, kind }: Props & { kind: ButtonKind }) {
  const call = useCall();
  const offline = useIsOffline();
  const { run, busy } = useWrite();
  const { id, status } = show.competition;
  const finished = status === 'finished';
  const settling = useSettling(finished);
  const unsettled = blockingTies(round).length > 0 || chainOf(show, round).some(({ outOfDate }) => outOfDate);

  const toggle = () => run(() => call('updateCompetition', id, { status: finished ? 'live' : 'finished' }));

  return (
    <Button
      kind={finished ? 'secondary' : kind}
      icon={finished ? 'undo' : undefined}
      label={finished ? 'Undo finish' : 'Finish competition'}
      busy={busy}
      disabled={offline || settling}
      disabledReason={unsettled && !finished ? 'The winner is not decided yet.' : null}
      onPress={toggle}
    />
  );
}
