import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/constants/layout';
import { ScreenHeader, type HeaderProps } from '@/src/components/ScreenHeader';
import { TapShield } from '@/src/components/TapShield';
import { Text } from '@/src/components/Text';
import { usePageTitle } from '@/src/hooks/usePageTitle';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = HeaderProps & {
  subtitle?: string;
  /** Stays under the header while the body scrolls. */
  banner?: ReactNode;
  /** A fixed body fills the screen and has no padding; a scrolling one has gutters and gaps. */
  scroll?: boolean;
  footer?: ReactNode;
  /** Lets a split view use the whole width. */
  fullWidth?: boolean;
  /** Stands beside another screen, which gives the page its title. */
  sidebar?: boolean;
  children?: ReactNode;
};

export function Screen({
  subtitle,
  banner,
  scroll = true,
  footer,
  fullWidth,
  sidebar,
  children,
  ...header
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const focused = useIsFocused();
  usePageTitle(sidebar ? null : header.title);
  const column = [styles.column, fullWidth && styles.unbounded];
  // An iOS sheet starts below the status bar, and the keyboard's position is measured from the window.
  const floating = header.sheet && Platform.OS === 'ios';
  const heading = header.large && (
    <View style={[styles.heading, !scroll && styles.fixedHeading]}>
      <Text role="heading" variant="largeTitle" numberOfLines={3} maxFontSizeMultiplier={1.3}>
        {header.title}
      </Text>
      {subtitle ? (
        <Text variant="callout" color="secondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  return (
    <KeyboardAvoidingView
      role={sidebar ? 'navigation' : 'main'}
      behavior="padding"
      keyboardVerticalOffset={floating ? insets.top + 10 : frame.y}
      style={[
        styles.screen,
        { paddingTop: floating ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={column}>
        <ScreenHeader {...header} />
        {banner}
      </View>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, !footer && { paddingBottom: insets.bottom + 24 }]}
        >
          {heading}
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fixed, !footer && { paddingBottom: insets.bottom }]}>
          {heading}
          {children}
        </View>
      )}
      {footer ? (
        <View style={[column, styles.footer, { paddingBottom: Math.max(insets.bottom, 12) }]}>{footer}</View>
      ) : null}
      {focused && <TapShield />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
  column: { width: '100%', maxWidth: layout.contentWidth, alignSelf: 'center' },
  unbounded: { maxWidth: '100%' },
  content: { flexGrow: 1, paddingHorizontal: layout.gutter, paddingBottom: 16, gap: 20 },
  fixed: { flex: 1 },
  heading: { paddingHorizontal: 4, gap: 4 },
  fixedHeading: { marginHorizontal: layout.gutter, marginBottom: 12 },
  footer: { paddingHorizontal: layout.gutter, paddingTop: 8, gap: 8 },
}));
