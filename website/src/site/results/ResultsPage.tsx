import { countOf, formatDate, resultSheet, type Show } from '@slam/rules';

import type { Api } from '../api';
import { Page, type BackLink } from '../parts/Page';
import { useAction } from '../parts/useAction';
import { RoundResults } from './RoundResults';

/** Browsers read the file after the click has returned. */
const KEEP_FILE_MS = 60_000;

function saveAs(file: Blob, name: string) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_FILE_MS);
}

type Props = { api: Api; show: Show; back: BackLink };

export function ResultsPage({ api, show, back }: Props) {
  const { id, name, date, jurySize, strikeScoring } = show.competition;
  const { busy, failure, run } = useAction();
  const tables = resultSheet(show);
  const strikes = strikeScoring ? 'highest and lowest mark struck' : 'all marks count';

  async function download() {
    saveAs(await api.download(`/competitions/${id}/results.csv`), `${name} ${date}.csv`);
  }

  return (
    <div class="results">
      <Page
        title={`Results: ${name}`}
        subtitle={`${formatDate(date, 'long')} · ${countOf(jurySize, 'juror')}, ${strikes}`}
        back={back}
      >
        {tables.length === 0 ? (
          <p class="card">No results yet. They appear here once a jury or applause round has performers.</p>
        ) : (
          <div class="actions">
            <button class="button primary" onClick={() => print()}>
              Print
            </button>
            <button class="button" aria-busy={busy} onClick={() => run(download)}>
              Download CSV
            </button>
            {failure && <p role="alert">{failure.message}</p>}
          </div>
        )}
        {tables.map((table) => (
          <RoundResults key={table.round.id} {...table} jurySize={jurySize} showOverall={tables.length > 1} />
        ))}
      </Page>
    </div>
  );
}
