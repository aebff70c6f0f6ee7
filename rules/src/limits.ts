export const LIMITS = {
  participants: 200,
  rounds: 50,
  sections: 200,
  sectionLength: 2000,
  competitionName: 80,
  name: 60,
  hosts: 10,
  groups: 26,
  minJurors: 3,
  maxJurors: 7,
  markTenths: 100,
  timeLimitSec: 5999,
  passwordMinLength: 8,
  /** bcrypt ignores everything after this many bytes. */
  passwordBytes: 72,
  bodyBytes: 2 * 1024 * 1024,
  logoBytes: 2 * 1024 * 1024,
  socketMessageBytes: 4096,
} as const;

export const DEFAULT_TIME_LIMIT_SEC = 180;
