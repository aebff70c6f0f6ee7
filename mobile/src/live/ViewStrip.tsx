import type { View as ProjectorView } from '@slam/rules';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { VIEW_NAMES } from '@/src/live/projection';
import type { Remote } from '@/src/live/useRemote';
import { themedStyles } from '@/src/theme/themedStyles';

const STAGE_VIEWS: ProjectorView[] = ['title', 'break', 'performer'];
const ALL_VIEWS: ProjectorView[] = [...STAGE_VIEWS, 'interim', 'final'];

type Props = {
  remote: Remote;
  /** Whom Performer projects. */
  performanceId: string | undefined;
  withStandings: boolean;
};

/** A tapped view is outlined at once, and filled when the server has confirmed it. */
export function ViewStrip({ remote, performanceId, withStandings }: Props) {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label="Projector" style={styles.strip}>
      {(withStandings ? ALL_VIEWS : STAGE_VIEWS).map((view) => {
        const active = remote.display.view === view;
        const pending = !active && remote.intent.view === view;
        const disabled = remote.disabled || (view === 'performer' && !performanceId);
        return (
          <Touchable
            key={view}
            aria-label={VIEW_NAMES[view]}
            aria-pressed={active}
            aria-busy={pending}
            accessibilityState={{ selected: active }}
            disabled={disabled}
            onPress={() => remote.send(view === 'performer' ? { view, performanceId } : { view })}
            style={[styles.item, active && styles.active, pending && styles.pending, disabled && styles.off]}
          >
            <Icon name={view} size={24} color={active || pending ? 'accent' : 'text'} />
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={active && styles.bold}
            >
              {VIEW_NAMES[view].replace(' standings', '')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    flexDirection: 'row',
  },
  item: {
    flexGrow: 1,
    minWidth: 60,
    minHeight: 54,
    borderRadius: layout.radius,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    flexBasis: 0,
  },
  active: { backgroundColor: colors.selection },
  pending: { borderColor: colors.accent },
  off: { opacity: 0.4 },
  bold: { fontWeight: '600' },
}));
