import { Screen } from '@/src/components/Screen';
import { EmptyState } from '@/src/components/States';

export default function NotFoundRoute() {
  return (
    <Screen title="Not found">
      <EmptyState icon="link" message="Nothing is at this address. Check that the link is complete." />
    </Screen>
  );
}
