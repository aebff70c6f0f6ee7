import { useRef, useState, type ComponentProps, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = {
  actions: { label: string; destructive?: boolean; onPress: () => void }[];
  children: ReactNode;
};

const ACTION_WIDTH = 72;

// The library's types predate React 18 and leave out `children`.
const Swipeable = SwipeRow as unknown as ComponentType<
  ComponentProps<typeof SwipeRow> & { children: ReactNode; ref: Ref<SwipeRow<unknown>> }
>;

export function SwipeActions({ actions, children }: Props) {
  const styles = useStyles();
  const row = useRef<SwipeRow<unknown>>(null);
  // Covered buttons would still take the keyboard's and the screen reader's focus.
  const [revealed, setRevealed] = useState(false);
  return (
    <Swipeable
      ref={row}
      disableRightSwipe
      swipeToOpenPercent={25}
      useNativeDriver={Platform.OS !== 'web'}
      closeOnRowPress={false}
      rightOpenValue={-ACTION_WIDTH * actions.length}
      swipeGestureBegan={() => setRevealed(true)}
      onRowClose={() => setRevealed(false)}
    >
      <View style={styles.actions}>
        {revealed &&
          actions.map(({ label, destructive, onPress }) => (
            <Touchable
              key={label}
              style={[styles.action, destructive && styles.destructive]}
              onPress={() => {
                row.current?.closeRow();
                onPress();
              }}
            >
              <Text variant="footnote" color={destructive ? 'onFill' : 'text'} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Touchable>
          ))}
      </View>
      <View>
        {children}
        {/* A tap on an open row closes it, and the end of a swipe presses nothing in it. */}
        {revealed && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => row.current?.closeRow()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.pill,
  },
  destructive: { backgroundColor: colors.dangerFill },
}));
