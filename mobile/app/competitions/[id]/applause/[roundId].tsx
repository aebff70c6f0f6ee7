import { useLocalSearchParams } from 'expo-router';

import { ApplauseScreen } from '@/src/advancement/applause/ApplauseScreen';

export default function ApplauseRoute() {
  const { roundId } = useLocalSearchParams<{ roundId: string }>();
  return <ApplauseScreen roundId={roundId} />;
}
