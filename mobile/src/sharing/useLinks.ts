import { linkKind, type ShareLink } from '@slam/rules';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useLiveShow } from '@/src/api/useShow';

/** Both links of the competition. One that does not exist yet is made; reading never replaces one. */
export function useLinks() {
  const { client, competitionId } = useLiveShow();
  const queries = useQueryClient();
  const queryKey = ['links', competitionId];
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    async queryFn() {
      const links = await client.listLinks(competitionId);
      return Promise.all(
        linkKind.options.map(
          (kind) => links.find((link) => link.kind === kind) ?? client.createLink(competitionId, kind, ''),
        ),
      );
    },
  });

  async function regenerate({ kind, token }: ShareLink) {
    const fresh = await client.createLink(competitionId, kind, token);
    queries.setQueryData<ShareLink[]>(queryKey, (links) =>
      links?.map((link) => (link.kind === kind ? fresh : link)),
    );
  }

  return { links: data, failure: isFetching ? null : error, retry: refetch, regenerate };
}
