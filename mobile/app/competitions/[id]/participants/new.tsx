import { NewParticipants } from '@/src/competitions/participants/NewParticipants';
import { OrganizerOnly } from '@/src/competitions/OrganizerOnly';

export default function NewParticipantsRoute() {
  return (
    <OrganizerOnly>
      <NewParticipants />
    </OrganizerOnly>
  );
}
