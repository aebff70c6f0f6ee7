import { useIsOffline } from '@/src/api/useShow';
import { OfflineBanner } from '@/src/components/OfflineBanner';

/** For the `banner` of any screen of a competition. */
export function ConnectionBanner() {
  return useIsOffline() ? <OfflineBanner /> : null;
}
