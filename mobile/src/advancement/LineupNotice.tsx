import { blockingTies, describeLineupChange, findRound, type LineupChange, type Round } from '@slam/rules';
import { useRouter } from 'expo-router';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '@/constants/layout';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { useCall, useIsOffline, useShow } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import { RoundButton } from '@/src/components/RoundButton';
import { Text } from '@/src/components/Text';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = { round: Round; style?: StyleProp<ViewStyle> };

/** Draws nothing unless the follow-up's line-up differs from who advances now. */
export function LineupNotice({ round, style }: Props) {
  return round.outOfDate && <Notice round={round} change={round.outOfDate} style={style} />;
}

function Notice({ round, change, style }: Props & { change: LineupChange }) {
  const styles = useStyles();
  const router = useRouter();
  const routes = useShowRoutes();
  const show = useShow();
  const call = useCall();
  const { run, busy } = useWrite();
  const disabled = useIsOffline() || busy;
  const parent = findRound(show, round.parentRoundId);
  const [tie] = parent ? blockingTies(parent) : [];
  const decide = (action: 'update' | 'keep') =>
    run(() => call('decideLineup', round.id, { action, key: change.key }));

  return (
    <View role="alert" testID="lineup-notice" style={[styles.notice, style]}>
      <View style={styles.texts}>
        <Text variant="callout" color="onWarning" style={styles.title}>
          Line-up out of date
        </Text>
        <Text variant="footnote" color="onWarning">
          {describeLineupChange(show, change)}
        </Text>
      </View>
      <View style={styles.actions}>
        <RoundButton label="Keep" disabled={disabled} onPress={() => decide('keep')} />
        {tie ? (
          <RoundButton label="Resolve" onPress={() => router.push(routes.tie(tie.id))} />
        ) : (
          <RoundButton label="Update" disabled={disabled} onPress={() => decide('update')} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    padding: 8,
    paddingLeft: 12,
    borderRadius: layout.radius,
    backgroundColor: colors.warningFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  texts: { flex: 1, gap: 1 },
  title: { fontWeight: '600' },
  actions: { flexDirection: 'row', gap: 6 },
}));
