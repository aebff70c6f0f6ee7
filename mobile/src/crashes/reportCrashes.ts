import Bugsnag from '@bugsnag/expo';

const SEND_TIMEOUT_MS = 2000;
/** Link and session tokens are 32 or more of these characters. The rare name that long goes with them. */
const TOKEN = /[\w-]{32,}/g;

/** Reports unhandled errors to Bugsnag, if the build has a key. */
export function reportCrashes(
  apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  endpoint = process.env.EXPO_PUBLIC_BUGSNAG_URL || 'https://notify.bugsnag.com',
) {
  if (!apiKey) return;
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: ['state'],
    logger: null,
    // Bugsnag's own delivery keeps a failed report on disk and retries. Ours tries once, and `false` skips theirs.
    async onError(event) {
      await send(endpoint, apiKey, JSON.stringify(event).replace(TOKEN, '[REDACTED]'));
      return false;
    },
  });
}

/** For an error that React caught while drawing, which the global handler never sees. */
export function reportError(error: Error) {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}

async function send(endpoint: string, apiKey: string, event: string) {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), SEND_TIMEOUT_MS);
  const notifier = { name: 'Slam Scoring', version: '1', url: 'https://github.com/bugsnag/bugsnag-expo' };
  try {
    await fetch(endpoint, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Bugsnag-Api-Key': apiKey,
        'Bugsnag-Payload-Version': '4',
      },
      body: `{"notifier":${JSON.stringify(notifier)},"events":[${event}]}`,
      signal: deadline.signal,
    });
  } catch {
    // A report that cannot be sent is dropped.
  } finally {
    clearTimeout(timer);
  }
}
