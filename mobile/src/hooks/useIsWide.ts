import { useWindowDimensions } from 'react-native';

import { layout } from '@/constants/layout';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.wideFrom;
}
