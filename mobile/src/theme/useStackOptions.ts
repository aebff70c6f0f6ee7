import { useIsWide } from '@/src/hooks/useIsWide';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';
import { useColors } from '@/src/theme/useColors';

const SHEET_ROUTE = /(^|\/)(new|edit|share)$|(^|\/)(participants|rounds|score|ties|applause)\//;
const LIVE_ROUTE = /(^|\/)live$/;

/** The `screenOptions` of a stack. Screens draw their own header, so it is the same on all three platforms. */
export function useStackOptions() {
  const colors = useColors();
  const reducedMotion = useReducedMotion();
  // In the split view the sidebar must stand still while the detail changes.
  const stillRoute = useIsWide() ? 'competitions/[id]' : null;
  return ({ route }: { route: { name: string } }) =>
    ({
      headerShown: false,
      contentStyle: { backgroundColor: colors.canvas },
      presentation: SHEET_ROUTE.test(route.name) ? 'modal' : 'card',
      gestureEnabled: !LIVE_ROUTE.test(route.name),
      animation: reducedMotion || route.name === stillRoute ? 'none' : 'default',
    }) as const;
}
