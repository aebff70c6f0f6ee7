import type { Href } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { RoundButton } from '@/src/components/RoundButton';
import { Text } from '@/src/components/Text';
import { useGoBack } from '@/src/hooks/useGoBack';
import { themedStyles } from '@/src/theme/themedStyles';

export type HeaderProps = {
  title: string;
  /** A large title opens the body; otherwise the title is centred between the buttons. */
  large?: boolean;
  /** Adds the grabber, and turns Back into a cross. */
  sheet?: boolean;
  /** Where Back leads when no screen lies beneath this one. */
  backTo?: Href;
  backLabel?: string;
  /** Takes the place of Back; `null` leaves the corner empty. */
  left?: ReactNode;
  right?: ReactNode;
};

export const ScreenHeader = memo(function ScreenHeader(props: HeaderProps) {
  const { title, large, sheet, backTo, backLabel, left, right } = props;
  const styles = useStyles();
  const goBack = useGoBack(backTo);
  const back = (
    <RoundButton
      label={backLabel ?? (sheet ? 'Close' : 'Back')}
      icon={sheet ? 'close' : 'back'}
      onPress={goBack}
    />
  );
  const spacer = <View style={styles.spacer} />;
  return (
    <View style={[styles.header, sheet && styles.sheet]}>
      {sheet && <View style={styles.grabber} />}
      <View style={styles.bar}>
        <View style={styles.side}>{(left === undefined ? back : left) || spacer}</View>
        {!large && (
          <Text
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <View style={[styles.side, styles.end]}>{right || spacer}</View>
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  header: { paddingHorizontal: layout.gutter, paddingTop: 12, paddingBottom: 8 },
  sheet: { paddingTop: 6, paddingBottom: 12, gap: 2 },
  grabber: { alignSelf: 'center', width: 36, height: 5, borderRadius: 3, backgroundColor: colors.separator },
  bar: { minHeight: layout.target, flexDirection: 'row', alignItems: 'center', gap: 8 },
  side: { flexGrow: 1, flexDirection: 'row', gap: 10 },
  spacer: { width: layout.target },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
}));
