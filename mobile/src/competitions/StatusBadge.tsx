import type { Competition } from '@slam/rules';

import { Badge } from '@/src/components/Badge';

const LABELS = { draft: 'Draft', live: 'Live', finished: 'Finished' };

export function StatusBadge({ status }: Pick<Competition, 'status'>) {
  return <Badge label={LABELS[status]} tone={status === 'live' ? 'danger' : 'neutral'} />;
}
