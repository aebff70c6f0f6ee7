import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useDialogs } from '@/src/components/dialogs/Dialogs';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before a screen with unsaved changes is left. Call the result to leave without the question. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const focused = useIsFocused();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    released.current ||= await dialogs.confirm(QUESTION);
    if (released.current) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved || !focused) return;
    const listening = new AbortController();
    const { signal } = listening;

    // The browser's Back resets the router's state without asking any screen.
    async function holdBack(event: NavigateEvent) {
      if (released.current || event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      released.current = await dialogs.confirm(QUESTION);
      if (released.current) history.back();
    }

    window.navigation?.addEventListener('navigate', holdBack, { signal });
    addEventListener('beforeunload', (event) => released.current || event.preventDefault(), { signal });
    return () => listening.abort();
  }, [unsaved, focused, dialogs]);

  return () => {
    released.current = true;
  };
}
