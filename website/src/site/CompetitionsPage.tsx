import { formatDate, type Competition } from '@slam/rules';
import { useCallback } from 'preact/hooks';

import type { Api } from './api';
import { LinkRow } from './parts/LinkRow';
import { Page } from './parts/Page';
import { Pending } from './parts/Pending';
import { useLoaded } from './parts/useLoaded';

type Props = { api: Api };

export function CompetitionsPage({ api }: Props) {
  const loaded = useLoaded(useCallback(() => api.send<Competition[]>('GET', '/competitions'), [api]));
  if (!loaded.value) return <Pending title="Competitions" {...loaded} />;
  return (
    <Page
      title="Competitions"
      subtitle="Choose one to set its groups, hosts, texts and logo, or to get its results."
    >
      {loaded.value.length === 0 ? (
        <div class="card">
          <p>No competitions yet. Create your first in the app.</p>
          <a class="button primary" href="/app">
            Open the app
          </a>
        </div>
      ) : (
        <ul class="list">
          {loaded.value.map(({ id, name, date, status }) => (
            <LinkRow
              key={id}
              href={`/manage/${id}`}
              title={name}
              detail={`${formatDate(date)} · ${status}`}
            />
          ))}
        </ul>
      )}
    </Page>
  );
}
