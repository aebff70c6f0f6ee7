import type { RoundType } from '@slam/rules';

export const ROUND_TYPES: Record<RoundType, { label: string; note: string }> = {
  jury: { label: 'Jury', note: 'Each juror gives a mark from 0.0 to 10.0.' },
  applause: { label: 'Applause', note: 'You put the performers in order of their applause.' },
  unscored: { label: 'Unscored', note: 'For open stages and jams: no scores and no standings.' },
};
