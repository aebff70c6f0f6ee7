import { findRound } from '@slam/rules';
import { useCallback } from 'preact/hooks';

import type { Api } from './api';
import { Page } from './parts/Page';
import { Pending } from './parts/Pending';
import { useLoaded } from './parts/useLoaded';
import { ResultsPage } from './results/ResultsPage';
import { CompetitionPage } from './settings/CompetitionPage';
import { RoundPage } from './settings/RoundPage';

type Props = { api: Api; competitionId: string; subpath: string[] };

/** Everything under /manage/<competition>. */
export function ShowPages({ api, competitionId, subpath: [page, roundId = ''] }: Props) {
  const loaded = useLoaded(useCallback(() => api.call('getShow', competitionId), [api, competitionId]));
  const { value: show, reload } = loaded;
  if (!show) return <Pending title="Competition" {...loaded} />;
  if (!page) return <CompetitionPage api={api} show={show} reload={reload} />;

  const back = { href: `/manage/${competitionId}`, label: show.competition.name };
  if (page === 'results') return <ResultsPage api={api} show={show} back={back} />;
  const round = findRound(show, roundId);
  if (round) return <RoundPage api={api} show={show} reload={reload} round={round} back={back} />;
  return <Page title="Not found" subtitle="This round does not exist, or was deleted." back={back} />;
}
