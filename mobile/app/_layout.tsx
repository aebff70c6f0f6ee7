import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { DialogProvider } from '@/src/components/dialogs/Dialogs';
import { NoticeProvider } from '@/src/components/Notices';
import { useStackOptions } from '@/src/theme/useStackOptions';

export default function RootLayout() {
  const screenOptions = useStackOptions();
  return (
    <NoticeProvider>
      <DialogProvider>
        <StatusBar style="auto" />
        <Stack screenOptions={screenOptions} />
      </DialogProvider>
    </NoticeProvider>
  );
}
