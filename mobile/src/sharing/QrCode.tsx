import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { useOnDemand } from '@/src/hooks/useOnDemand';

const SIZE = 168;
const QUIET_ZONE = 16;
const loadDrawing = () => import('react-native-qrcode-svg');

type Props = { value: string; label: string };

/** Black on white in both themes, which is what cameras read best. */
export function QrCode({ value, label }: Props) {
  const drawing = useOnDemand(loadDrawing);
  return (
    <View role="img" aria-label={label} aria-busy={!drawing} accessible style={styles.card}>
      {drawing && <drawing.default value={value} size={SIZE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: SIZE + 2 * QUIET_ZONE,
    height: SIZE + 2 * QUIET_ZONE,
    padding: QUIET_ZONE,
    margin: 8,
    alignSelf: 'center',
    borderRadius: layout.radius,
    backgroundColor: '#FFFFFF',
  },
});
