import { useRouter, type Href } from 'expo-router';

/** A reloaded page or a deep link has no screen beneath it, so it goes to `fallback`. */
export function useGoBack(fallback: Href = '/') {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
