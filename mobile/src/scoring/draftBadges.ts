export const DRAFT_BADGES = {
  typing: { label: 'Draft', tone: 'neutral' },
  waiting: { label: 'Waiting to send', tone: 'warning' },
  conflict: { label: 'Conflict', tone: 'danger' },
  refused: { label: 'Not locked', tone: 'danger' },
} as const;
