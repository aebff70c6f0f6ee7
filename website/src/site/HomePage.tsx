import { useState } from 'preact/hooks';

import { requestJson } from '../common/request';
import { SignInForm } from './account/SignInForm';
import { SignUpForm } from './account/SignUpForm';
import type { Session } from './api';
import { useLoaded } from './parts/useLoaded';

const readOptions = () => requestJson<{ signupOpen: boolean }>('/auth/options');

function Entrance({ onSignedIn }: Pick<Props, 'onSignedIn'>) {
  const signupOpen = useLoaded(readOptions).value?.signupOpen ?? true;
  const [returning, setReturning] = useState(false);
  const signingUp = signupOpen && !returning;
  return (
    <section>
      <h2>{signingUp ? 'New account' : 'Your account'}</h2>
      {signingUp ? <SignUpForm onSignedIn={onSignedIn} /> : <SignInForm onSignedIn={onSignedIn} />}
      {signupOpen ? (
        <button class="button plain" onClick={() => setReturning(!returning)}>
          {returning ? 'I need an account' : 'I already have an account'}
        </button>
      ) : (
        <p class="footnote">Sign-up is closed here. Ask whoever runs this server for an account.</p>
      )}
    </section>
  );
}

function Welcome({ user }: Session) {
  return (
    <section>
      <h2>Signed in</h2>
      <div class="card">
        <p role="status">
          Welcome, <bdi>{user.displayName}</bdi>. Shows are made and run in the app. Sign in there as{' '}
          <strong>{user.email}</strong>.
        </p>
        <a class="button primary" href="/app">
          Open the app
        </a>
        <a class="button" href="/manage">
          Settings and results
        </a>
      </div>
    </section>
  );
}

type Props = { session: Session | null; onSignedIn: (session: Session) => void };

export function HomePage({ session, onSignedIn }: Props) {
  return (
    <div class="home">
      <header>
        <h1>Run your poetry slam from your phone</h1>
        <p class="subtitle">Projector, timer, jury scores, ties and the final, each a tap away.</p>
      </header>
      {session ? <Welcome {...session} /> : <Entrance onSignedIn={onSignedIn} />}
      <ol class="steps">
        <li>
          <strong>Enter the line-up</strong> in the app. It runs in any phone’s browser.
        </li>
        <li>
          <strong>Open the projector link</strong> on the laptop and type its PIN.
        </li>
        <li>
          <strong>Go live.</strong> Come back here for groups, hosts, texts, your logo and the results.
        </li>
      </ol>
    </div>
  );
}
