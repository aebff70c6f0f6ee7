import { participantInput, participantNamed } from '@slam/rules';
import { useState } from 'react';

import { useCall, useShow } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import { useDialogs } from '@/src/components/dialogs/Dialogs';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';

type Props = { present: string[]; onAdd: (participantIds: string[]) => void };

export function AddPerformers({ present, onAdd }: Props) {
  const show = useShow();
  const call = useCall();
  const dialogs = useDialogs();
  const { run } = useWrite();
  const [open, setOpen] = useState(false);
  const absent = show.participants.filter(({ id }) => !present.includes(id));

  async function addNewName() {
    const stageName = await dialogs.prompt({
      title: 'New participant',
      label: 'Stage name',
      autoCapitalize: 'words',
      confirmLabel: 'Add',
      validate: (text) => participantInput.safeParse({ stageName: text }).error?.issues[0]?.message,
    });
    if (stageName === null) return;
    await run(async () => {
      const { id } =
        participantNamed(show, stageName) ??
        (await call('addParticipant', show.competition.id, { stageName }));
      if (!present.includes(id)) onAdd([id]);
    });
  }

  if (!open || absent.length === 0) {
    return (
      <Row
        title="Add performer"
        icon="add"
        tone="accent"
        onPress={absent.length > 0 ? () => setOpen(true) : addNewName}
      />
    );
  }
  return (
    <Section>
      {absent.length > 1 && (
        <Row
          title={`Add all ${absent.length}`}
          icon="people"
          tone="accent"
          onPress={() => onAdd(absent.map(({ id }) => id))}
        />
      )}
      {absent.map(({ id, stageName }) => (
        <Row
          key={id}
          title={stageName}
          icon="add"
          accessibilityLabel={`Add ${stageName}`}
          onPress={() => onAdd([id])}
        />
      ))}
      <Row title="New participant" icon="edit" tone="accent" onPress={addNewName} />
    </Section>
  );
}
