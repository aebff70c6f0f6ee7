/** The server's time, on a device whose own clock may be wrong or may jump. */
export function createServerClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    /**
     * The server read `serverTime` between `sentAt` and now, which bounds the offset. Moving it only as
     * far as the bounds demand keeps the best estimate so far, and follows a jump at once.
     */
    observe(serverTime: number, sentAt: number) {
      offset = Math.min(Math.max(offset, serverTime - Date.now()), serverTime - sentAt);
    },
  };
}
