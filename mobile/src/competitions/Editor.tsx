import type { Refusal } from '@slam/rules';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { useWrite } from '@/src/api/useWrite';
import { Button } from '@/src/components/Button';
import { useDialogs } from '@/src/components/dialogs/Dialogs';
import { Row } from '@/src/components/Row';
import { Screen } from '@/src/components/Screen';
import { Section } from '@/src/components/Section';
import { Text } from '@/src/components/Text';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useGoBack } from '@/src/hooks/useGoBack';

type Deletion = {
  label: string;
  name: string;
  consequence: string;
  /** Why it cannot be deleted. */
  obstacle?: string | null;
  run: () => Promise<unknown>;
  then?: () => void;
};

type Props = {
  title: string;
  backTo: Href;
  form: {
    dirty: boolean;
    busy: boolean;
    refusal: Refusal | null;
    submit: (work: () => Promise<unknown>) => Promise<boolean>;
  };
  save: () => Promise<unknown>;
  /** Takes the place of going back. */
  afterSave?: () => void;
  saveLabel?: string;
  saveObstacle?: string | null;
  deletion?: Deletion;
  banner?: ReactNode;
  children: ReactNode;
};

/** The sheet that the editors share: Cancel, Save, Delete, and the questions that go with them. */
export function Editor({
  form,
  save,
  afterSave,
  saveLabel = 'Save',
  saveObstacle,
  deletion,
  ...screen
}: Props) {
  const dialogs = useDialogs();
  const goBack = useGoBack(screen.backTo);
  const release = useDiscardGuard(form.dirty);
  const removal = useWrite();

  function leave(navigate: () => void = goBack) {
    release();
    navigate();
  }

  async function confirmDeletion({ name, consequence, run, then }: Deletion) {
    const question = {
      title: `Delete ${name}?`,
      message: consequence,
      confirmLabel: 'Delete',
      destructive: true,
    };
    if ((await dialogs.confirm(question)) && (await removal.run(run))) leave(then);
  }

  const footer = (
    <>
      {form.refusal && !saveObstacle && (
        <Text role="alert" variant="footnote" color="danger" center>
          {form.refusal.body.fields ? 'Not saved. Check the field marked in red.' : form.refusal.message}
        </Text>
      )}
      <Button
        label={saveLabel}
        busy={form.busy}
        disabledReason={saveObstacle}
        onPress={async () => (await form.submit(save)) && leave(afterSave)}
      />
    </>
  );
  return (
    <Screen sheet backLabel="Cancel" footer={footer} {...screen}>
      {screen.children}
      {deletion && (
        <Section note={deletion.obstacle}>
          <Row
            title={deletion.label}
            icon="trash"
            tone="danger"
            disabled={Boolean(deletion.obstacle) || removal.busy}
            onPress={() => confirmDeletion(deletion)}
          />
        </Section>
      )}
    </Screen>
  );
}
