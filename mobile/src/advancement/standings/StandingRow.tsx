import { StyleSheet } from 'react-native';

import { formatTenths, type Standing } from '@slam/rules';

import { Badge } from '@/src/components/Badge';
import { Row } from '@/src/components/Row';
import { Text } from '@/src/components/Text';

type Props = {
  row: Standing;
  name: string;
  /** An applause round has places but no totals. */
  hasTotal: boolean;
  notes?: (string | false | null | undefined)[];
  onPress?: () => void;
};

function statusOf({ entry, outcome, gaveUpSeat }: Standing): string | null {
  if (entry !== 'competing') return entry;
  if (gaveUpSeat) return 'left';
  return outcome === 'out' ? null : outcome;
}

function breakdownOf({ ownTenths, carriedTenths, deductionTenths }: Standing): string[] {
  const carried = `${formatTenths(carriedTenths)} carried`;
  return [
    ...(carriedTenths === null
      ? []
      : [ownTenths === null ? carried : `${formatTenths(ownTenths)} + ${carried}`]),
    ...(deductionTenths > 0 ? [`${formatTenths(deductionTenths)} deducted`] : []),
  ];
}

export function StandingRow({ row, name, hasTotal, notes = [], onPress }: Props) {
  const status = statusOf(row);
  const subtitle = [...breakdownOf(row), ...notes].filter(Boolean).join(' · ');
  const spoken = [
    row.place === null ? 'No place' : `Place ${row.place}`,
    name,
    status ?? row.outcome,
    row.totalTenths !== null && formatTenths(row.totalTenths),
    subtitle,
  ];
  return (
    <Row
      testID="standing"
      title={name}
      subtitle={subtitle}
      accessibilityLabel={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      leading={
        <Text variant="figure" color="secondary" style={styles.place}>
          {row.place}
        </Text>
      }
      tag={
        status === 'undecided' ? (
          <Badge label={status} tone="warning" />
        ) : (
          status && (
            <Text variant="footnote" color={status === 'advances' ? 'accent' : 'secondary'}>
              {status}
            </Text>
          )
        )
      }
      trailing={
        hasTotal && (
          <Text variant="figure" style={styles.total}>
            {formatTenths(row.totalTenths)}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  place: { minWidth: 20, fontSize: 15 },
  total: { minWidth: 38, textAlign: 'right' },
});
