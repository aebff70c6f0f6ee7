import { useLocalSearchParams } from 'expo-router';

import { OrganizerOnly } from '@/src/competitions/OrganizerOnly';
import { FollowUpRound } from '@/src/competitions/rounds/FollowUpRound';
import { NewRound } from '@/src/competitions/rounds/NewRound';

export default function NewRoundRoute() {
  const { parentRoundId } = useLocalSearchParams<{ parentRoundId?: string }>();
  if (parentRoundId) return <FollowUpRound parentRoundId={parentRoundId} />;
  return (
    <OrganizerOnly>
      <NewRound />
    </OrganizerOnly>
  );
}
