import { useLocalSearchParams } from 'expo-router';

import { TieScreen } from '@/src/advancement/ties/TieScreen';

export default function TieRoute() {
  const { tieGroupId } = useLocalSearchParams<{ tieGroupId: string }>();
  return <TieScreen tieGroupId={tieGroupId} />;
}
