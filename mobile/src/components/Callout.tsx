import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { themedStyles } from '@/src/theme/themedStyles';

/** A warning that stays until its cause is gone. */
export function Callout({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.callout}>
      <Icon name="warning" size={20} color="onWarning" />
      <Text variant="callout" color="onWarning" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  callout: {
    padding: 12,
    borderRadius: layout.radius,
    backgroundColor: colors.warningFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  message: { flex: 1 },
}));
