import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useState } from 'react';
import { AppState } from 'react-native';

/** A browser releases its wake lock when the page is hidden, so each return asks again under a new tag. */
export function useStayAwake() {
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setReturns((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);
  useKeepAwake(`${useId()}${returns}`, { suppressDeactivateWarnings: true });
}
