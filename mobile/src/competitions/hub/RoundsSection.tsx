import { blockingTies, countOf, type Round } from '@slam/rules';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useLiveShow, useShowPart } from '@/src/api/useShow';
import { ROUND_TYPES } from '@/src/competitions/rounds/roundTypes';
import { Badge } from '@/src/components/Badge';
import { IconButton } from '@/src/components/IconButton';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';

export function RoundsSection() {
  const router = useRouter();
  const { competitionId } = useLiveShow();
  const rounds = useShowPart((show) => show.rounds);
  return (
    <Section title="Rounds">
      {rounds.map((round) => (
        <RoundRow key={round.id} round={round} />
      ))}
      <Row
        title="Add round"
        icon="add"
        tone="accent"
        onPress={() => router.push(`/competitions/${competitionId}/rounds/new`)}
      />
    </Section>
  );
}

function summaryOf({ type, performances, advanceCount, groups }: Round): string {
  const parts = [ROUND_TYPES[type].label, countOf(performances.length, 'performer')];
  const perGroup = groups.length > 0 ? ' per group' : '';
  if (advanceCount > 0)
    parts.push(`${advanceCount} ${advanceCount === 1 ? 'advances' : 'advance'}${perGroup}`);
  return parts.join(' · ');
}

function badgeOf(round: Round) {
  if (blockingTies(round).length > 0) return <Badge label="Open tie" tone="warning" />;
  if (round.status === 'running') return <Badge label="Running" tone="danger" />;
  return round.status === 'ended' && <Badge label="Ended" />;
}

function RoundRow({ round }: { round: Round }) {
  const router = useRouter();
  const { id, competitionId, name, parentRoundId } = round;
  const edit = () => router.push(`/competitions/${competitionId}/rounds/${id}`);
  // Update and Keep are on the Advancement of the round before.
  const resultsOf = round.outOfDate
    ? parentRoundId
    : round.status === 'ended' && round.type !== 'unscored'
      ? id
      : null;
  const content = {
    title: name,
    subtitle: summaryOf(round),
    trailing: badgeOf(round),
    badge: round.outOfDate && <Badge label="Line-up out of date" tone="warning" />,
  };
  if (!resultsOf) return <Row {...content} chevron onPress={edit} />;
  return (
    <View style={styles.withEdit}>
      <View style={styles.results}>
        <Row
          {...content}
          onPress={() => router.push(`/competitions/${competitionId}/advancement/${resultsOf}`)}
        />
      </View>
      <IconButton label={`Edit ${name}`} icon="edit" onPress={edit} />
    </View>
  );
}

const styles = StyleSheet.create({
  withEdit: { flexDirection: 'row', alignItems: 'center' },
  results: { flex: 1, marginRight: -12 },
});
