import { useLocalSearchParams } from 'expo-router';

import { AdvancementScreen } from '@/src/advancement/AdvancementScreen';

export default function AdvancementRoute() {
  const { roundId } = useLocalSearchParams<{ roundId: string }>();
  return <AdvancementScreen roundId={roundId} />;
}
