import { Stack, useLocalSearchParams } from 'expo-router';

import { ShowGate } from '@/src/api/ShowGate';
import { DraftsProvider } from '@/src/scoring/DraftsProvider';
import { useStackOptions } from '@/src/theme/useStackOptions';

export default function CompetitionLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const screenOptions = useStackOptions();
  return (
    <ShowGate competitionId={id}>
      <DraftsProvider>
        <Stack screenOptions={screenOptions} />
      </DraftsProvider>
    </ShowGate>
  );
}
