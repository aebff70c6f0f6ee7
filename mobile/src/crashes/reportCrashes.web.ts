/** Bugsnag's Expo package throws on import in a browser, so the web build sends no crash reports. */
export function reportCrashes() {}

export function reportError(error: Error) {
  console.error(error);
}
