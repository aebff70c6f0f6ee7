import { Screen } from '@/src/components/Screen';
import { EmptyState } from '@/src/components/States';

export default function CompetitionsRoute() {
  return (
    <Screen large title="Competitions" left={null}>
      <EmptyState icon="performer" message="No competitions yet. Create your first." />
    </Screen>
  );
}
