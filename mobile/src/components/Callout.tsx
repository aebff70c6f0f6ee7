import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { RoundButton } from '@/src/components/RoundButton';
import { Text } from '@/src/components/Text';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Adds the margins that a screen's `banner` needs. */
  pinned?: boolean;
};

/** A warning that stays until its cause is gone. */
export function Callout({ message, action, pinned }: Props) {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.callout, pinned && styles.pinned]}>
      <Icon name="warning" size={20} color="onWarning" />
      <Text variant="callout" color="onWarning" style={styles.message}>
        {message}
      </Text>
      {action && <RoundButton {...action} />}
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
  pinned: { marginHorizontal: layout.gutter, marginBottom: 12 },
  message: { flex: 1, minWidth: 0 },
}));
