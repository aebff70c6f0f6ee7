import { useEffect, useState } from 'react';

/**
 * A module that the web build fetches only when a screen needs it. It stays `undefined` if the network
 * fails meanwhile, so the screen has to work without it. `load` must be a stable function.
 */
export function useOnDemand<Module>(load: () => Promise<Module>): Module | undefined {
  const [module, setModule] = useState<Module>();
  useEffect(() => {
    load().then(setModule, console.warn);
  }, [load]);
  return module;
}
