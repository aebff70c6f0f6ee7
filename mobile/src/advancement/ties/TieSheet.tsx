import type { TieGroup } from '@slam/rules';
import type { ReactNode } from 'react';

import { tieTitle } from '@/src/advancement/ties/words';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { ConnectionBanner } from '@/src/api/ConnectionBanner';
import { Screen } from '@/src/components/Screen';

type Props = { tie?: TieGroup; footer?: ReactNode; children: ReactNode };

export function TieSheet({ tie, footer, children }: Props) {
  const routes = useShowRoutes();
  return (
    <Screen
      sheet
      title={tie ? tieTitle(tie) : 'Tie'}
      backTo={tie ? routes.advancement(tie.roundId) : routes.live}
      banner={<ConnectionBanner />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
