// Plain JavaScript, so that a worker thread loads it the same way from the sources and from the bundle.
import bcrypt from 'bcryptjs';

const COST = 10;

/** @param {string} password */
export function hash(password) {
  return bcrypt.hashSync(password, COST);
}

/**
 * Without a hash it still does the work, so that the time taken does not tell who has an account.
 * @param {{ password: string, passwordHash?: string }} attempt
 */
export function matches({ password, passwordHash }) {
  const equal = bcrypt.compareSync(password, passwordHash ?? bcrypt.genSaltSync(COST).padEnd(60, '.'));
  return equal && !bcrypt.truncates(password);
}
