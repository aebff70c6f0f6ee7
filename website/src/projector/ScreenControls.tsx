import { useEffect, useState } from 'preact/hooks';

import { useWakeLock } from './useWakeLock';

const HIDE_AFTER_MS = 2500;

function toggleFullscreen() {
  if (!document.fullscreenEnabled) return;
  void (document.fullscreenElement
    ? document.exitFullscreen()
    : document.documentElement.requestFullscreen());
}

/** For the person at the laptop. It shows, and the cursor with it, only while they move the pointer. */
export function ScreenControls() {
  const [attended, setAttended] = useState(false);
  const [fullscreen, setFullscreen] = useState(false);
  const staysAwake = useWakeLock();

  useEffect(() => {
    let hiding: ReturnType<typeof setTimeout>;
    function reveal() {
      setAttended(true);
      clearTimeout(hiding);
      hiding = setTimeout(() => setAttended(false), HIDE_AFTER_MS);
    }
    function onKey({ key, ctrlKey, metaKey }: KeyboardEvent) {
      if (key === 'Tab') reveal();
      if (key.toLowerCase() === 'f' && !ctrlKey && !metaKey) toggleFullscreen();
    }
    const listening = new AbortController();
    const { signal } = listening;
    addEventListener('pointermove', reveal, { signal });
    addEventListener('pointerdown', reveal, { signal });
    addEventListener('keydown', onKey, { signal });
    addEventListener('dblclick', toggleFullscreen, { signal });
    addEventListener('fullscreenchange', () => setFullscreen(document.fullscreenElement !== null), {
      signal,
    });
    return () => {
      clearTimeout(hiding);
      listening.abort();
    };
  }, []);

  return (
    <aside class="controls" aria-label="Screen" data-attended={attended || undefined}>
      {!staysAwake && <p>The browser is not keeping this screen awake. Turn off sleep on the laptop.</p>}
      {document.fullscreenEnabled && (
        <button class="button" aria-keyshortcuts="F" onClick={toggleFullscreen}>
          {fullscreen ? 'Leave fullscreen' : 'Fullscreen'}
        </button>
      )}
    </aside>
  );
}
