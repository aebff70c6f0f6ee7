import { useLocalSearchParams } from 'expo-router';

import { OrganizerOnly } from '@/src/competitions/OrganizerOnly';
import { EditParticipant } from '@/src/competitions/participants/EditParticipant';

export default function EditParticipantRoute() {
  const { participantId } = useLocalSearchParams<{ participantId: string }>();
  return (
    <OrganizerOnly>
      <EditParticipant participantId={participantId} />
    </OrganizerOnly>
  );
}
