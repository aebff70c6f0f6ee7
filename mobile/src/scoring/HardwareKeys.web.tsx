import { keyOf } from '@slam/rules';
import { useEffect, useEffectEvent } from 'react';

import type { HardwareKeysProps } from '@/src/scoring/HardwareKeys';

export function HardwareKeys({ onKey, onEnter, onMove }: HardwareKeysProps) {
  const read = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey || document.querySelector('[aria-modal]')) return;
    const focused = document.activeElement;
    const key = event.key === 'Backspace' ? 'backspace' : keyOf(event.key);
    // Enter and Space belong to a button that has the focus.
    if ((event.key === 'Enter' || key === 'next') && focused !== document.body) return;
    if (key !== undefined) onKey(key);
    else if (event.key === 'Enter') onEnter();
    else if (event.key === 'ArrowLeft') onMove(-1);
    else if (event.key === 'ArrowRight') onMove(1);
    else return;
    event.preventDefault();
    if (focused instanceof HTMLElement) focused.blur();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => read(event);
    addEventListener('keydown', listener);
    return () => removeEventListener('keydown', listener);
  }, []);
  return null;
}
