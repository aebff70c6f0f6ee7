import { useLocalSearchParams } from 'expo-router';

import { ControlLinkEntry } from '@/src/sharing/ControlLinkEntry';

export default function ControlLinkRoute() {
  const { token, server } = useLocalSearchParams<{ token: string; server?: string }>();
  return <ControlLinkEntry token={token} server={server} />;
}
