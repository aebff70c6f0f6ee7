export function formatTenths(tenths: number | null): string {
  return tenths === null ? '–' : (tenths / 10).toFixed(1);
}

/** "A", "A and B", "A, B and C". */
export function listInWords(words: readonly string[]): string {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "2027-03-20" as "20 Mar 2027", the same day in every time zone. */
export function formatDate(isoDate: string, month: 'short' | 'long' = 'short'): string {
  return new Date(isoDate).toLocaleDateString('en-GB', {
    day: 'numeric',
    month,
    year: 'numeric',
    timeZone: 'UTC',
  });
}
