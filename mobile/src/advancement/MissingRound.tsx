import { useRouter } from 'expo-router';

import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { Screen } from '@/src/components/Screen';
import { EmptyState } from '@/src/components/States';

type Props = { title: string; message: string; sheet?: boolean };

export function MissingRound({ title, message, sheet }: Props) {
  const router = useRouter();
  const { live } = useShowRoutes();
  return (
    <Screen title={title} sheet={sheet} backTo={live}>
      <EmptyState
        icon="list"
        message={message}
        action={{ label: 'Go to Live control', onPress: () => router.dismissTo(live) }}
      />
    </Screen>
  );
}
