/** Runs the tasks of one key one after the other, in the order given. Different keys do not wait for each other. */
export function createKeyedQueue() {
  const tails = new Map<string, Promise<void>>();

  return function enqueue<T>(key: string, task: () => Promise<T>): Promise<T> {
    const result = tails.get(key)?.then(task) ?? task();
    const release = () => {
      if (tails.get(key) === tail) tails.delete(key);
    };
    const tail = result.then(release, release);
    tails.set(key, tail);
    return result;
  };
}
