import { latePerformerInput, participantNamed, type Round } from '@slam/rules';

import { useCall, useLatestShow } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import { useDialogs } from '@/src/components/dialogs/Dialogs';

/** Returns a function that asks for a name, and for a group if the round has some, and adds the performer. */
export function useLatePerformer() {
  const { prompt, choose } = useDialogs();
  const latestShow = useLatestShow();
  const call = useCall();
  const { run } = useWrite();

  function problemWith(stageName: string, round: Round) {
    const { error } = latePerformerInput.safeParse({ stageName });
    if (error) return error.issues[0]?.message;
    const known = participantNamed(latestShow(), stageName);
    const listed = round.performances.some(({ participantId }) => participantId === known?.id);
    return listed ? `${known?.stageName} is in this round already.` : null;
  }

  /** A refusal asks again, with the name as it was typed. */
  return async function addPerformer(round: Round, retry?: { name: string; reason: string }) {
    const stageName = await prompt({
      title: 'Add performer',
      message: retry?.reason ?? `At the end of ${round.groups.length > 0 ? 'a group' : round.name}.`,
      label: 'Stage name',
      initialValue: retry?.name,
      autoCapitalize: 'words',
      confirmLabel: 'Add',
      validate: (text) => problemWith(text, round),
    });
    if (stageName === null) return;
    const options = round.groups.map(({ name }) => ({ value: name, label: name }));
    const groupName =
      options.length > 1 ? await choose({ title: `Group for ${stageName}`, options }) : options[0]?.value;
    if (groupName === null) return;
    await run(
      () => call('addPerformer', round.id, { stageName, groupName }),
      async ({ message }) => {
        await addPerformer(round, { name: stageName, reason: message });
        return true;
      },
    );
  };
}
