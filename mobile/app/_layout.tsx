import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { ApiProvider } from '@/src/api/ApiProvider';
import { stopInternetProbes } from '@/src/api/networkHints';
import { DialogProvider } from '@/src/components/dialogs/Dialogs';
import { NoticeProvider } from '@/src/components/Notices';
import { reportCrashes } from '@/src/crashes/reportCrashes';
import { useStackOptions } from '@/src/theme/useStackOptions';

export { CrashScreen as ErrorBoundary } from '@/src/crashes/CrashScreen';

stopInternetProbes();
reportCrashes();

export default function RootLayout() {
  const screenOptions = useStackOptions();
  return (
    <ApiProvider>
      <NoticeProvider>
        <DialogProvider>
          <StatusBar style="auto" />
          <Stack screenOptions={screenOptions} />
        </DialogProvider>
      </NoticeProvider>
    </ApiProvider>
  );
}
