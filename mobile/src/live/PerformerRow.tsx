import { formatTenths, type Performance, type RoundType, type Standing } from '@slam/rules';
import { memo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { Badge } from '@/src/components/Badge';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { rowNotes } from '@/src/live/rowNotes';
import { DRAFT_BADGES } from '@/src/scoring/draftBadges';
import { useDraftState } from '@/src/scoring/useDrafts';
import { themedStyles } from '@/src/theme/themedStyles';

export type RowActions = {
  project: (performanceId: string) => void;
  openScore: (performanceId: string) => void;
  openMenu: (performanceId: string) => void;
};

type Props = {
  performance: Performance;
  name: string;
  standing: Standing | undefined;
  type: RoundType;
  stage: 'on' | 'pending' | 'off';
  disabled: boolean;
  actions: RowActions;
  ref?: Ref<View>;
};

/** The name projects the performer, and the total opens the score. */
export const PerformerRow = memo(function PerformerRow(props: Props) {
  const { performance, name, standing, type, stage, disabled, actions, ref } = props;
  const styles = useStyles();
  const { id, order, entry, applausePlace } = performance;
  const total = standing?.ownTenths ?? null;
  const notes = rowNotes(performance, standing, stage === 'on');
  const draft = useDraftState(id);
  const badge = draft && DRAFT_BADGES[draft];
  const result = total === null ? 'no score yet' : `total ${formatTenths(total)}`;
  const withdrawn = entry === 'withdrawn';
  return (
    <View ref={ref} testID={`performer-${order}`} style={[styles.row, stage === 'on' && styles.on]}>
      {stage === 'pending' && <View style={[StyleSheet.absoluteFill, styles.pending]} />}
      <Touchable
        aria-label={[`Project ${name}`, ...notes].join(', ')}
        aria-busy={stage === 'pending'}
        disabled={disabled}
        onPress={() => actions.project(id)}
        style={styles.main}
      >
        <Text variant="callout" color="secondary" style={styles.order}>
          {order}
        </Text>
        <View style={styles.texts}>
          <Text
            variant={stage === 'on' ? 'headline' : 'body'}
            color={disabled || withdrawn ? 'secondary' : 'text'}
            numberOfLines={1}
            style={withdrawn && styles.withdrawn}
          >
            {name}
          </Text>
          {notes.length > 0 && (
            <Text color={stage === 'on' ? 'accent' : 'secondary'} numberOfLines={2} style={styles.notes}>
              {notes.join(' · ')}
            </Text>
          )}
        </View>
      </Touchable>
      {type === 'jury' && (
        <Touchable
          aria-label={`${name}: ${result}${badge ? `, ${badge.label}` : ''}`}
          onPress={() => actions.openScore(id)}
          style={styles.result}
        >
          {badge && <Badge {...badge} />}
          <Text variant="figure" color={total === null ? 'secondary' : 'accent'}>
            {formatTenths(total)}
          </Text>
        </Touchable>
      )}
      {applausePlace !== null && (
        <Text variant="callout" color="secondary" style={styles.place}>{`Place ${applausePlace}`}</Text>
      )}
      <Touchable aria-label={`More for ${name}`} onPress={() => actions.openMenu(id)} style={styles.more}>
        <Icon name="more" size={20} color="secondary" />
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 46,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    flexDirection: 'row',
  },
  on: { backgroundColor: colors.selection },
  pending: { borderWidth: 2, borderRadius: layout.radius, borderColor: colors.accent, pointerEvents: 'none' },
  main: { flex: 1, paddingLeft: 8, flexDirection: 'row', alignItems: 'center', gap: 8 },
  order: { minWidth: 28, textAlign: 'center', fontVariant: ['tabular-nums'] },
  texts: { flex: 1, paddingVertical: 3 },
  withdrawn: { textDecorationLine: 'line-through' },
  notes: { fontSize: 12 },
  result: {
    minWidth: 60,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  place: { alignSelf: 'center', paddingLeft: 8 },
  more: { width: layout.target, alignItems: 'center', justifyContent: 'center' },
}));
