import { createContext, Fragment, use, useState, type ReactNode } from 'react';

import { ChoiceDialog, type Choice } from '@/src/components/dialogs/ChoiceDialog';
import { PromptDialog, type Prompt } from '@/src/components/dialogs/PromptDialog';

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export type Dialogs = {
  /** A menu, or a question with several answers. Resolves to `null` when dismissed. */
  choose: <const T>(choice: Choice<T>) => Promise<T | null>;
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  prompt: (prompt: Prompt) => Promise<string | null>;
  inform: (information: { title: string; message?: string }) => Promise<void>;
};

type Question = { key: number; dialog: ReactNode };

const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext);
  if (!dialogs) throw new Error('useDialogs needs a DialogProvider above it');
  return dialogs;
}

/** Shows one question at a time, in the order asked, so that none goes unanswered. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [[question], setQueue] = useState<Question[]>([]);
  const [dialogs] = useState(() => createDialogs(setQueue));
  return (
    <DialogContext value={dialogs}>
      {children}
      {question && <Fragment key={question.key}>{question.dialog}</Fragment>}
    </DialogContext>
  );
}

function createDialogs(updateQueue: (change: (queue: Question[]) => Question[]) => void): Dialogs {
  let asked = 0;
  const ask = <T,>(draw: (answer: (value: T) => void) => ReactNode) =>
    new Promise<T>((resolve) => {
      const key = asked++;
      const dialog = draw((value) => {
        updateQueue((queue) => queue.filter((question) => question.key !== key));
        resolve(value);
      });
      updateQueue((queue) => [...queue, { key, dialog }]);
    });
  const choose: Dialogs['choose'] = (choice) =>
    ask((answer) => <ChoiceDialog {...choice} onAnswer={answer} />);
  return {
    choose,
    prompt: (prompt) => ask((answer) => <PromptDialog {...prompt} onAnswer={answer} />),
    async confirm({ confirmLabel: label, destructive, ...texts }) {
      const kind = destructive ? 'destructive' : 'primary';
      return (await choose({ ...texts, options: [{ value: true, label, kind }] })) ?? false;
    },
    async inform(texts) {
      await choose({ ...texts, options: [{ value: true, label: 'OK', kind: 'primary' }], cancelLabel: null });
    },
  };
}
