import { useMemo, useState } from 'preact/hooks';

import iconUrl from '../common/icon.svg?no-inline';
import { useStored } from '../common/useStored';
import { AccountPage } from './account/AccountPage';
import { SignInForm } from './account/SignInForm';
import { createApi, type Session } from './api';
import { CompetitionsPage } from './CompetitionsPage';
import { HomePage } from './HomePage';
import { Page } from './parts/Page';
import { ShowPages } from './ShowPages';

type Props = { path: string };

/** Pages are reached by ordinary links, so the path never changes while this runs. */
export function Site({ path }: Props) {
  const [session, storeSession] = useStored<Session>('slam.website.session');
  const [expiredToken, setExpiredToken] = useState('');
  const token = session?.token;
  const api = useMemo(() => token && createApi(token, () => setExpiredToken(token)), [token]);
  const expired = token === expiredToken;
  const [area, subject, ...rest] = path.split('/').filter(Boolean);

  function organizerPage() {
    if (!session || !api) return null;
    if (!subject) return <CompetitionsPage api={api} />;
    if (subject === 'account') return <AccountPage api={api} session={session} onChange={storeSession} />;
    return <ShowPages api={api} competitionId={subject} subpath={rest} />;
  }

  return (
    <>
      <nav class="top" aria-label="Site">
        <a class="brand" href="/">
          <img src={iconUrl} alt="" width="32" height="32" />
          <span>Slam Scoring</span>
        </a>
        {session && <a href="/manage">Competitions</a>}
        {session && <a href="/manage/account">Account</a>}
        <a href="/app">App</a>
      </nav>
      <main>
        {area !== 'manage' ? (
          <HomePage session={session} onSignedIn={storeSession} />
        ) : (
          <>
            {(!session || expired) && (
              <Page
                title="Sign in"
                subtitle={expired ? 'Your session has ended. Sign in to go on.' : undefined}
              >
                <SignInForm email={session?.user.email} onSignedIn={storeSession} />
                <p class="footnote">
                  No account yet? <a href="/">Create one</a>.
                </p>
              </Page>
            )}
            {/* Only hidden, so that what was typed outlasts an ended session. */}
            <div hidden={expired} key={session?.user.id}>
              {organizerPage()}
            </div>
          </>
        )}
      </main>
    </>
  );
}
