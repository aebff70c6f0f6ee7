import { getRandomBytes } from 'expo-crypto';

/** A version 4 UUID. `randomUUID` is missing on a plain-HTTP origin, such as a venue's own network. */
export function newId(): string {
  const random = getRandomBytes(36);
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, index: number) => {
    const byte = random[index] ?? 0;
    return (slot === 'x' ? byte % 16 : 8 + (byte % 4)).toString(16);
  });
}
