import { useLocalSearchParams } from 'expo-router';

import { OrganizerOnly } from '@/src/competitions/OrganizerOnly';
import { EditRound } from '@/src/competitions/rounds/EditRound';

export default function EditRoundRoute() {
  const { roundId } = useLocalSearchParams<{ roundId: string }>();
  return (
    <OrganizerOnly>
      <EditRound roundId={roundId} />
    </OrganizerOnly>
  );
}
