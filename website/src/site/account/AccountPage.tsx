import {
  accountDeletionInput,
  parseInput,
  passwordChangeInput,
  profileInput,
  Refusal,
  type User,
} from '@slam/rules';

import type { Api, Session } from '../api';
import { TextField } from '../parts/Field';
import { Form } from '../parts/Form';
import { Page } from '../parts/Page';
import { Section } from '../parts/Section';
import { PASSWORD_HINT } from './SignUpForm';

type Props = { api: Api; session: Session; onChange: (session: Session | null) => void };

export function AccountPage({ api, session, onChange }: Props) {
  // Tells a password manager which account the password fields belong to.
  const username = <input type="email" autocomplete="username" value={session.user.email} readOnly hidden />;

  async function rename(values: object) {
    onChange({
      ...session,
      user: await api.send<User>('PATCH', '/account', parseInput(profileInput, values)),
    });
  }

  async function changePassword(values: object, form: HTMLFormElement) {
    await api.send('PUT', '/account/password', parseInput(passwordChangeInput, values));
    form.reset();
  }

  async function signOut() {
    // This browser forgets the session even if the server cannot be told.
    await api.send('POST', '/auth/logout').catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    onChange(null);
  }

  async function deleteAccount(values: object) {
    const input = parseInput(accountDeletionInput, values);
    if (!confirm(`Delete ${session.user.email} and all its competitions? This cannot be undone.`)) return;
    await api.send('DELETE', '/account', input);
    onChange(null);
    location.assign('/');
  }

  return (
    <Page title="Account" subtitle={session.user.email}>
      <button class="button" onClick={signOut}>
        Sign out
      </button>
      <Section title="Profile">
        <Form submitLabel="Save name" doneMessage="Saved" onSubmit={rename}>
          <TextField name="displayName" label="Name" kind="name" initial={session.user.displayName} />
        </Form>
      </Section>
      <Section
        title="Password"
        footnote="A new password signs you out on every other device, and in the app."
      >
        <Form submitLabel="Change password" doneMessage="Changed" onSubmit={changePassword}>
          {username}
          <TextField name="currentPassword" label="Current password" kind="password" />
          <TextField name="password" label="New password" kind="newPassword" hint={PASSWORD_HINT} />
        </Form>
      </Section>
      <Section title="Delete account" footnote="All your competitions, scores and links are deleted with it.">
        <Form submitLabel="Delete account" destructive onSubmit={deleteAccount}>
          {username}
          <TextField name="password" label="Your password" kind="password" />
        </Form>
      </Section>
    </Page>
  );
}
