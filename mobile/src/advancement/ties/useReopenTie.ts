import { preview, type TieGroup } from '@slam/rules';

import { consequences } from '@/src/advancement/consequences';
import { useCall, useLatestShow } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import { useDialogs } from '@/src/components/dialogs/Dialogs';

export function useReopenTie() {
  const latestShow = useLatestShow();
  const call = useCall();
  const { confirm } = useDialogs();
  const { run, busy } = useWrite();

  const reopenTie = ({ id }: TieGroup) =>
    run(async () => {
      const show = latestShow();
      const agreed = await confirm({
        title: 'Reopen this tie?',
        message: [
          'Its votes and order are cleared.',
          ...consequences(show, preview(show, 'reopenTie', id, {})),
        ].join('\n'),
        confirmLabel: 'Reopen',
        destructive: true,
      });
      if (agreed) await call('reopenTie', id, {});
    });

  return { reopenTie, busy };
}
