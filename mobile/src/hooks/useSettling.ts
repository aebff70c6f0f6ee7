import { useEffect, useState } from 'react';

import { motion } from '@/constants/motion';

/**
 * True for a moment after a button has changed its meaning. A tap that comes so soon was meant for the
 * old one: it is the second half of a double tap, or a co-host was quicker.
 */
export function useSettling(meaning: unknown): boolean {
  const [settled, setSettled] = useState(meaning);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(meaning), motion.doubleTapMs);
    return () => clearTimeout(timer);
  }, [meaning]);
  return settled !== meaning;
}
