import { StyleSheet, View } from 'react-native';

import { useColors } from '@/src/theme/useColors';

export function Separator() {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useColors().separator }} />;
}
