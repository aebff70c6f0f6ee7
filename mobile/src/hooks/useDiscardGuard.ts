import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useDialogs } from '@/src/components/dialogs/Dialogs';

/** Asks before a screen with unsaved changes is left. Call the result to leave without the question. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    };
    if (released.current || (await dialogs.confirm(question))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const askFirst = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', askFirst);
    return () => removeEventListener('beforeunload', askFirst);
  }, [unsaved]);

  return () => {
    released.current = true;
  };
}
