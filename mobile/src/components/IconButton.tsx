import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';

type Props = { label: string; icon: IconName; onPress: () => void; disabled?: boolean };

/** A bare icon with a full-size target, for use inside a row. */
export function IconButton({ label, icon, onPress, disabled }: Props) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={20} color={disabled ? 'separator' : 'accent'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: layout.target, height: layout.target, alignItems: 'center', justifyContent: 'center' },
});
