import { loginInput, parseInput } from '@slam/rules';

import { requestJson } from '../../common/request';
import type { Session } from '../api';
import { TextField } from '../parts/Field';
import { Form } from '../parts/Form';

type Props = { email?: string; onSignedIn: (session: Session) => void };

export function SignInForm({ email, onSignedIn }: Props) {
  async function signIn(values: object) {
    onSignedIn(await requestJson('/auth/login', { method: 'POST', body: parseInput(loginInput, values) }));
  }
  return (
    <Form submitLabel="Sign in" onSubmit={signIn}>
      <TextField name="email" label="E-mail" kind="email" initial={email} />
      <TextField name="password" label="Password" kind="password" />
    </Form>
  );
}
