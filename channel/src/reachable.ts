const FIRST_PAUSE_MS = 100;
const LONGEST_PAUSE_MS = 500;
const PROBE_TIMEOUT_MS = 2500;

/**
 * Calls back once the server answers, and returns a function that stops asking.
 *
 * Browsers delay new sockets by seconds after a run of failed ones, and queue them behind one that
 * hangs. Plain requests suffer from neither, so they overlap here and the socket opens only afterwards.
 */
export function whenReachable(serverUrl: string, onReachable: () => void): () => void {
  const probes = new Map<AbortController, ReturnType<typeof setTimeout>>();
  let next: ReturnType<typeof setTimeout>;

  function end(probe: AbortController) {
    clearTimeout(probes.get(probe));
    probes.delete(probe);
    probe.abort();
  }

  function stop() {
    clearTimeout(next);
    [...probes.keys()].forEach(end);
  }

  function ask(pause: number) {
    next = setTimeout(
      () => {
        const probe = new AbortController();
        probes.set(
          probe,
          setTimeout(() => end(probe), PROBE_TIMEOUT_MS),
        );
        fetch(`${serverUrl}/health`, { signal: probe.signal, cache: 'no-store' }).then(
          ({ ok }) => {
            if (!ok || !probes.has(probe)) return end(probe);
            stop();
            onReachable();
          },
          () => end(probe),
        );
        ask(Math.min(pause * 2, LONGEST_PAUSE_MS));
      },
      pause * (0.9 + Math.random() * 0.2),
    );
  }

  ask(FIRST_PAUSE_MS);
  return stop;
}
