import { formatTenths, type Performance } from '@slam/rules';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Callout } from '@/src/components/Callout';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';
import { Text } from '@/src/components/Text';
import { formatMarks } from '@/src/scoring/sheet';
import type { ScoreEntry } from '@/src/scoring/useScoreEntry';

type Version = { title: string; marks: number[] | null; deductionTenths: number; totalTenths: number | null };

function VersionCard({ title, marks, deductionTenths, totalTenths }: Version) {
  return (
    <Section title={title}>
      <Row
        title={marks ? formatMarks(marks) : 'No score'}
        subtitle={deductionTenths > 0 ? `${formatTenths(deductionTenths)} deducted` : null}
        trailing={<Text variant="title">{formatTenths(totalTenths)}</Text>}
      />
    </Section>
  );
}

type Props = { entry: ScoreEntry; performance: Performance; lockedTenths: number | null };

/** Both sets of marks, and the choice between them. */
export function ScoreConflict({ entry, performance, lockedTenths }: Props) {
  const { marksTenths, deductionTenths } = performance;
  const keep = marksTenths ? `Keep ${formatTenths(lockedTenths)}` : 'Keep it cleared';
  return (
    <View style={styles.conflict}>
      <Callout message={`${entry.refusal} Which should count?`} />
      <VersionCard
        title="Locked now"
        marks={marksTenths}
        deductionTenths={deductionTenths}
        totalTenths={lockedTenths}
      />
      <Button kind="secondary" label={keep} onPress={entry.keep} />
      <VersionCard title="On this device" {...entry.sheet} />
      <Button
        kind="secondary"
        label={`Replace with ${formatTenths(entry.sheet.totalTenths)}`}
        onPress={entry.replace}
      />
    </View>
  );
}

const styles = StyleSheet.create({ conflict: { gap: 14 } });
