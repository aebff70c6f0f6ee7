import { useLiveShow } from '@/src/api/useShow';
import { hubOf } from '@/src/competitions/routes';
import { Screen } from '@/src/components/Screen';
import { EmptyState } from '@/src/components/States';

export function MissingRecord({ what }: { what: string }) {
  return (
    <Screen sheet title="Not found" backTo={hubOf(useLiveShow().competitionId)}>
      <EmptyState icon="warning" message={`This ${what} was deleted, or the link is wrong.`} />
    </Screen>
  );
}
