import type { Connection } from './connection';

const LONGEST_QUEUE = 32;
const MESSAGES_PER_SECOND = 1000;

/**
 * Runs the tasks of one socket in order. A sender that is too fast is not read from for a while, so that
 * it waits in TCP instead of in this process's memory, and nothing that it sent is lost.
 */
export function createInbox(connection: Connection) {
  const { socket } = connection;
  let tail = Promise.resolve();
  let queued = 0;
  let received = 0;
  let secondEndsAt = 0;
  let resting = false;

  function regulate() {
    if (resting || queued >= LONGEST_QUEUE) socket.pause();
    else if (socket.isPaused) socket.resume();
  }

  function count() {
    const now = performance.now();
    if (now >= secondEndsAt) [received, secondEndsAt] = [0, now + 1000];
    if (++received < MESSAGES_PER_SECOND || resting) return;
    resting = true;
    regulate();
    setTimeout(() => {
      resting = false;
      regulate();
    }, secondEndsAt - now).unref();
  }

  socket.on('message', count).on('ping', count).on('pong', count);

  /** `task` must not reject. */
  return function enqueue(task: () => Promise<void>): void {
    queued += 1;
    regulate();
    tail = tail.then(async () => {
      if (connection.open) await task();
      queued -= 1;
      regulate();
    });
  };
}
