import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useLiveShow } from '@/src/api/useShow';
import { liveControlOf } from '@/src/competitions/routes';

/** A guest who reaches one of the organizer's screens is taken to Live control. */
export function OrganizerOnly({ children }: { children: ReactNode }) {
  const { role, competitionId } = useLiveShow();
  return role === 'organizer' ? children : <Redirect href={liveControlOf(competitionId)} />;
}
