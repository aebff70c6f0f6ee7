import { View } from 'react-native';

import { listInWords } from '@slam/rules';

import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = { names: string[] };

export function WinnerCard({ names }: Props) {
  const styles = useStyles();
  return (
    <View accessible testID="winner" style={styles.card}>
      <View style={styles.medal}>
        <Icon name="final" size={28} color="onFill" />
      </View>
      <View style={styles.texts}>
        <Text variant="section" color="secondary">
          {names.length > 1 ? 'Winners' : 'Winner'}
        </Text>
        <Text variant="title">{listInWords(names)}</Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: layout.gutter,
    borderRadius: layout.radius,
    backgroundColor: colors.cell,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  medal: {
    width: 52,
    height: 52,
    borderRadius: 26,
    backgroundColor: colors.accentFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, gap: 2 },
}));
