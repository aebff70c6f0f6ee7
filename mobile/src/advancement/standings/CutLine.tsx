import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { Text } from '@/src/components/Text';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = { caption?: string };

export function CutLine({ caption }: Props) {
  const styles = useStyles();
  return (
    <View testID="cut-line">
      <View style={styles.window}>
        <View style={styles.dashes} />
      </View>
      {caption ? (
        <Text variant="section" color="danger" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // iOS dashes only a whole border, so this shows the top edge of a box.
  window: { height: 2, overflow: 'hidden' },
  dashes: {
    height: 8,
    marginHorizontal: -2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.danger,
  },
  caption: { paddingTop: 8, paddingHorizontal: layout.gutter, fontSize: 12, fontWeight: '600' },
}));
