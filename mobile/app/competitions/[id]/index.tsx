import { HubScreen } from '@/src/competitions/hub/HubScreen';
import { OrganizerOnly } from '@/src/competitions/OrganizerOnly';

export default function HubRoute() {
  return (
    <OrganizerOnly>
      <HubScreen />
    </OrganizerOnly>
  );
}
