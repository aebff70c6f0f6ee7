import { ShareScreen } from '@/src/sharing/ShareScreen';
import { OrganizerOnly } from '@/src/competitions/OrganizerOnly';

export default function ShareRoute() {
  return (
    <OrganizerOnly>
      <ShareScreen />
    </OrganizerOnly>
  );
}
