import { competing, findRound } from '@slam/rules';

import { ApplauseOrdering } from '@/src/advancement/applause/ApplauseOrdering';
import { MissingRound } from '@/src/advancement/MissingRound';
import { useShow } from '@/src/api/useShow';

type Props = { roundId: string };

export function ApplauseScreen({ roundId }: Props) {
  const show = useShow();
  const round = findRound(show, roundId);
  if (round?.type === 'applause' && competing(round).length > 0)
    return <ApplauseOrdering show={show} round={round} />;
  const message =
    round?.type === 'applause'
      ? 'Nobody competes in this round yet.'
      : 'There is no such applause round any more.';
  return <MissingRound sheet title="Applause order" message={message} />;
}
