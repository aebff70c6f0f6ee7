import { Page } from './Page';
import type { Loaded } from './useLoaded';

type Props = { title: string } & Pick<Loaded<unknown>, 'failure' | 'refresh'>;

/** Stands in for a page whose data is on its way, or did not come. */
export function Pending({ title, failure, refresh }: Props) {
  return (
    <Page title={title}>
      {failure ? (
        <div class="card">
          <p role="alert">{failure.message}</p>
          <button class="button" onClick={refresh}>
            Try again
          </button>
        </div>
      ) : (
        <p class="footnote" role="status">
          Loading…
        </p>
      )}
    </Page>
  );
}
