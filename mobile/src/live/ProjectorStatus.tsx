import { countOf } from '@slam/rules';
import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { useIsOffline, useLiveShow, useLiveState, useShow } from '@/src/api/useShow';
import { Icon } from '@/src/components/Icon';
import { OfflineBanner } from '@/src/components/OfflineBanner';
import { RoundButton } from '@/src/components/RoundButton';
import { Text } from '@/src/components/Text';
import { describeProjection, offersUndo } from '@/src/live/projection';
import type { Remote } from '@/src/live/useRemote';
import { themedStyles } from '@/src/theme/themedStyles';

const LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** The banner takes this bar's place at the same height, so that nothing moves under a finger. */
export function ProjectorStatus({ remote }: { remote: Remote }) {
  const styles = useStyles();
  const router = useRouter();
  const { competitionId, role } = useLiveShow();
  const show = useShow();
  const { subject, detail } = describeProjection(show);
  const undoable = offersUndo(show);
  const projectors = useLiveState((state) => state.projectors);
  if (useIsOffline()) return <OfflineBanner style={styles.slot} />;
  const unseen = projectors === 0;
  return (
    <View style={[styles.slot, styles.bar]}>
      <Icon name={unseen ? 'warning' : 'projector'} size={24} color={unseen ? 'danger' : 'accent'} />
      <View testID="on-projector" aria-live="polite" style={styles.texts}>
        <Text {...LINE} color={unseen ? 'danger' : 'secondary'} style={styles.caption}>
          {unseen
            ? 'No projector connected'
            : `On ${projectors && projectors > 1 ? countOf(projectors, 'projector') : 'projector'}`}
        </Text>
        <View style={styles.projection}>
          <Text {...LINE} variant="headline" style={styles.subject}>
            {subject}
          </Text>
          {detail ? <Text {...LINE} style={styles.detail}>{`\u00A0· ${detail}`}</Text> : null}
        </View>
      </View>
      {unseen && role === 'organizer' && !undoable && (
        <RoundButton
          label="Connect a projector"
          text="Connect"
          onPress={() => router.navigate(`/competitions/${competitionId}/share`)}
        />
      )}
      {undoable && (
        <RoundButton
          label="Undo"
          icon="undo"
          text="Undo"
          disabled={remote.disabled}
          onPress={() => remote.send({ undo: true }, remote.intent.performanceId)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  slot: { height: 48, marginHorizontal: layout.gutter, marginBottom: 6 },
  bar: { paddingLeft: 10, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  caption: { fontSize: 12 },
  projection: { flexDirection: 'row', alignItems: 'baseline' },
  subject: { flexShrink: 1 },
  detail: { flexShrink: 0 },
}));
