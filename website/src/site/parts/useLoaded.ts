import { Refusal } from '@slam/rules';
import { useCallback, useEffect, useRef, useState } from 'preact/hooks';

export type Loaded<Value> = {
  value?: Value;
  failure?: Refusal;
  /** For after a save. It rejects, so that the form which waits for it can say why. */
  reload: () => Promise<void>;
  /** Reports through `failure`. */
  refresh: () => void;
};

/** Reads now, and again on coming back to the tab, since the app may have changed things meanwhile. */
export function useLoaded<Value>(read: () => Promise<Value>): Loaded<Value> {
  const [value, setValue] = useState<Value | undefined>(undefined);
  const [failure, setFailure] = useState<Refusal | undefined>(undefined);
  const latest = useRef(0);

  const reload = useCallback(async () => {
    const attempt = ++latest.current;
    const fresh = await read();
    if (attempt === latest.current) setValue(fresh);
  }, [read]);

  const refresh = useCallback(() => {
    setFailure(undefined);
    reload().catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      setFailure(error);
    });
  }, [reload]);

  useEffect(() => {
    const onReturn = () => document.hidden || refresh();
    refresh();
    document.addEventListener('visibilitychange', onReturn);
    return () => document.removeEventListener('visibilitychange', onReturn);
  }, [refresh]);

  return { value, failure, reload, refresh };
}
