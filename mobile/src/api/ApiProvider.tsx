import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { isTemporary } from '@/src/api/request';
import { createSessionStore, type Sessions, type SessionStore } from '@/src/api/sessions';
import { useOtherTabs } from '@/src/api/useOtherTabs';

const READ_RETRIES = 3;

const SessionContext = createContext<SessionStore | null>(null);

export function useSessions<T>(select: (sessions: Sessions) => T): T {
  const store = use(SessionContext);
  if (!store) throw new Error('useSessions needs an ApiProvider above it');
  return useStore(store, select);
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A venue's network may have no internet, so only a failed request means offline.
        networkMode: 'always',
        retry: (failures, error) => failures < READ_RETRIES && isTemporary(error),
        retryDelay: (failures) => 250 * 2 ** failures,
        gcTime: 0,
      },
    },
  });
}

export function ApiProvider({ children }: { children: ReactNode }) {
  const [sessions] = useState(createSessionStore);
  const [queries] = useState(createQueryClient);
  useOtherTabs(sessions);
  return (
    <SessionContext value={sessions}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
