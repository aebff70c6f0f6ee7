import { formatClock, formatTenths, listInWords, type Performance } from '@slam/rules';
import { View } from 'react-native';

import { Badge } from '@/src/components/Badge';
import { RoundButton } from '@/src/components/RoundButton';
import { Text } from '@/src/components/Text';
import { DRAFT_BADGES } from '@/src/scoring/draftBadges';
import type { Sheet } from '@/src/scoring/sheet';
import type { ScoreEntry } from '@/src/scoring/useScoreEntry';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = {
  entry: ScoreEntry;
  performance: Performance;
  /** The total that counts now. */
  lockedTenths: number | null;
  onDeduction: () => void;
};

function explain({ keypad, marks, struck, deductionTenths, timeMs, leftRunning }: Sheet): string {
  const entered = keypad.marks.filter((mark) => mark !== null).length;
  const struckMarks = struck.map((slot) => formatTenths(keypad.marks[slot] ?? null));
  return [
    entered === 0 && 'Type 75 for 7.5, and 80 for 8.0',
    !marks && entered > 0 && `${entered} of ${keypad.marks.length} marks`,
    struck.length > 0 && `${listInWords(struckMarks)} struck`,
    marks && deductionTenths > 0 && `${formatTenths(deductionTenths)} already deducted`,
    timeMs !== null &&
      `${leftRunning ? 'timer left running at' : 'time'} ${formatClock(Math.floor(timeMs / 1000))}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function badgeOf({ entry, performance, lockedTenths }: Props) {
  if (entry.mode === 'waiting' && !entry.busy) return DRAFT_BADGES.waiting;
  if (entry.mode === 'locked') {
    return { label: performance.correcting ? 'Locked · being corrected' : 'Locked', tone: 'accent' } as const;
  }
  if (lockedTenths === null || entry.busy) return null;
  const counting = formatTenths(lockedTenths);
  return entry.overtaken
    ? ({ label: `Another device locked ${counting}`, tone: 'warning' } as const)
    : ({ label: `Correction · ${counting} counts until Lock`, tone: 'neutral' } as const);
}

export function TotalReadout(props: Props) {
  const styles = useStyles();
  const { sheet, refusal, editable } = props.entry;
  const badge = badgeOf(props);
  const deduction = `−${formatTenths(sheet.deductionTenths)}`;
  return (
    <View style={styles.readout}>
      <View style={styles.badge}>{badge && <Badge {...badge} />}</View>
      <View style={styles.line}>
        <View style={styles.side} />
        <Text
          testID="total"
          aria-live="polite"
          variant="clock"
          color={sheet.marks ? 'text' : 'secondary'}
          maxFontSizeMultiplier={1.1}
          style={styles.total}
        >
          {formatTenths(sheet.totalTenths)}
        </Text>
        <View style={styles.side}>
          {(sheet.deductionTenths > 0 || sheet.proposedTenths > 0) && (
            <RoundButton
              label={`Deduction ${deduction}`}
              text={deduction}
              disabled={!editable}
              onPress={props.onDeduction}
            />
          )}
        </View>
      </View>
      <Text
        role={refusal ? 'alert' : undefined}
        variant="footnote"
        color={refusal ? 'danger' : 'secondary'}
        center
      >
        {refusal ?? explain(sheet)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  readout: { flexGrow: 1, paddingVertical: 4, alignItems: 'center', justifyContent: 'center' },
  badge: { minHeight: 22 },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10 },
  side: { flex: 1, alignItems: 'flex-start' },
  total: { fontSize: 64, lineHeight: 72 },
}));
