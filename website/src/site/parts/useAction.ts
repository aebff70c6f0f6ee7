import { Refusal } from '@slam/rules';
import { useState } from 'preact/hooks';

export type ActionState = { busy?: boolean; done?: boolean; failure?: Refusal };

/** Runs one request at a time and remembers how it went. */
export function useAction() {
  const [state, setState] = useState<ActionState>({});

  async function run(action: () => Promise<unknown>) {
    if (state.busy) return;
    setState({ busy: true });
    try {
      await action();
      setState({ done: true });
    } catch (error) {
      setState(error instanceof Refusal ? { failure: error } : {});
      if (!(error instanceof Refusal)) throw error;
    }
  }

  return { ...state, run };
}
