import { Redirect } from 'expo-router';

import { useAccount } from '@/src/api/useAccount';
import { CompetitionList } from '@/src/competitions/CompetitionList';
import { SplitView } from '@/src/components/SplitView';
import { EmptyState } from '@/src/components/States';
import { useIsWide } from '@/src/hooks/useIsWide';

export function CompetitionsScreen() {
  const wide = useIsWide();
  if (!useAccount()) return <Redirect href="/sign-in" />;
  if (!wide) return <CompetitionList />;
  return (
    <SplitView sidebar={<CompetitionList />} detailLabel="Competition">
      <EmptyState icon="list" message="Open a competition to see its rounds and participants." />
    </SplitView>
  );
}
