import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { SwipeActions } from '@/src/components/reorder/SwipeActions';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { themedStyles } from '@/src/theme/themedStyles';

export type ReorderItem = { id: string; title: string; subtitle?: string | null };

type Props = {
  item: ReorderItem;
  index: number;
  count: number;
  handle?: ReactNode;
  disabled?: boolean;
  onMove: (to: number) => void;
  onPress?: () => void;
  onRemove?: () => void;
};

export function ReorderRow({ item, index, count, handle, disabled, onMove, onPress, onRemove }: Props) {
  const styles = useStyles();
  const { title, subtitle } = item;
  const Name = onPress ? Touchable : View;
  const row = (
    <View testID="reorder-row" style={[styles.row, index > 0 && styles.ruled]}>
      <Text variant="figure" color="secondary" style={styles.position}>
        {index + 1}
      </Text>
      <Name {...(onPress && { onPress, disabled })} style={styles.name}>
        <Text numberOfLines={2}>{title}</Text>
        {subtitle ? (
          <Text variant="footnote" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Name>
      <IconButton
        label={`Move ${title} up`}
        icon="up"
        disabled={disabled || index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        label={`Move ${title} down`}
        icon="down"
        disabled={disabled || index === count - 1}
        onPress={() => onMove(index + 1)}
      />
      {handle ?? <View style={styles.handle} />}
    </View>
  );
  if (!onRemove || disabled) return row;
  return (
    <SwipeActions
      actions={[
        { label: 'To top', onPress: () => onMove(0) },
        { label: 'To end', onPress: () => onMove(count - 1) },
        { label: 'Remove', destructive: true, onPress: onRemove },
      ]}
    >
      {row}
    </SwipeActions>
  );
}

export function DragHandle({ title }: { title: string }) {
  return (
    <View testID={`Drag ${title}`} style={useStyles().handle}>
      <Icon name="drag" color="secondary" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    paddingLeft: layout.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.cell,
  },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  position: { minWidth: 28, paddingRight: 6, fontSize: 15 },
  name: { flex: 1, minHeight: 48, paddingVertical: 6, justifyContent: 'center' },
  handle: { width: layout.target, height: layout.target, alignItems: 'center', justifyContent: 'center' },
}));
