import { LIMITS, parseInput, registerInput } from '@slam/rules';

import { requestJson } from '../../common/request';
import type { Session } from '../api';
import { TextField } from '../parts/Field';
import { Form } from '../parts/Form';

export const PASSWORD_HINT = `At least ${LIMITS.passwordMinLength} characters.`;

type Props = { onSignedIn: (session: Session) => void };

export function SignUpForm({ onSignedIn }: Props) {
  async function signUp(values: object) {
    onSignedIn(
      await requestJson('/auth/register', { method: 'POST', body: parseInput(registerInput, values) }),
    );
  }
  return (
    <Form submitLabel="Create account" onSubmit={signUp}>
      <TextField name="displayName" label="Name" kind="name" />
      <TextField name="email" label="E-mail" kind="email" />
      <TextField name="password" label="Password" kind="newPassword" hint={PASSWORD_HINT} />
    </Form>
  );
}
