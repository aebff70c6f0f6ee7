import { View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = { style?: StyleProp<ViewStyle> };

export function OfflineBanner({ style }: Props) {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.banner, style]}>
      <Icon name="offline" size={16} color="onWarning" />
      <Text
        variant="footnote"
        color="onWarning"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        Offline – changes not sent
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    minHeight: 28,
    marginHorizontal: layout.gutter,
    marginBottom: 6,
    borderRadius: 8,
    backgroundColor: colors.warningFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  text: { fontWeight: '600' },
}));
