import { useState } from 'react';

/** Keeps a record on screen after it is deleted, so that its editor neither flickers nor drops typed text. */
export function useLastKnown<T>(current: T | undefined): T | undefined {
  const [known, setKnown] = useState(current);
  if (current !== undefined && current !== known) setKnown(current);
  return current ?? known;
}
