export type Role = 'organizer' | 'guest';

/** All that a rule needs from the world outside. */
export type Context = { now: number; newId: () => string; role: Role };
