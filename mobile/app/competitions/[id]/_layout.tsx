import { Stack, useLocalSearchParams } from 'expo-router';

import { ShowGate } from '@/src/api/ShowGate';
import { useStackOptions } from '@/src/theme/useStackOptions';

export default function CompetitionLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const screenOptions = useStackOptions();
  return (
    <ShowGate competitionId={id}>
      <Stack screenOptions={screenOptions} />
    </ShowGate>
  );
}
