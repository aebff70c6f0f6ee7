import { ConnectionBanner } from '@/src/api/ConnectionBanner';
import { isLoopback } from '@/src/api/serverAddress';
import { useLiveShow } from '@/src/api/useShow';
import { hubOf } from '@/src/competitions/routes';
import { Callout } from '@/src/components/Callout';
import { Screen } from '@/src/components/Screen';
import { ErrorState, LoadingState } from '@/src/components/States';
import { LinkSection } from '@/src/sharing/LinkSection';
import { useLinks } from '@/src/sharing/useLinks';

export function ShareScreen() {
  const { competitionId } = useLiveShow();
  const { links, failure, retry, regenerate } = useLinks();
  return (
    <Screen sheet title="Share" backTo={hubOf(competitionId)} banner={<ConnectionBanner />}>
      {links?.some(({ url }) => isLoopback(url)) && (
        <Callout message="These links work only on the computer that runs the server. For other devices, start it with --lan." />
      )}
      {links?.map((link) => (
        <LinkSection key={link.kind} link={link} regenerate={() => regenerate(link)} />
      ))}
      {!links && (failure ? <ErrorState message={failure.message} onRetry={retry} /> : <LoadingState />)}
    </Screen>
  );
}
