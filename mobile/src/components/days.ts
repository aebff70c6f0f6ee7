// A day is "YYYY-MM-DD" with no time zone, so it is always read and written in the device's own.

export function toDay(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export function fromDay(day: string): Date {
  return new Date(`${day}T12:00:00`);
}
