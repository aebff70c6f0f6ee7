import { EditCompetition } from '@/src/competitions/EditCompetition';
import { OrganizerOnly } from '@/src/competitions/OrganizerOnly';

export default function EditCompetitionRoute() {
  return (
    <OrganizerOnly>
      <EditCompetition />
    </OrganizerOnly>
  );
}
