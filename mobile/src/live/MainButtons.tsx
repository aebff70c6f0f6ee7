import { hasResult, hasResults, stageNames, type Performance, type Round } from '@slam/rules';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { useShow } from '@/src/api/useShow';
import { Button } from '@/src/components/Button';
import type { Remote } from '@/src/live/useRemote';
import { useSettling } from '@/src/hooks/useSettling';

type Props = {
  remote: Remote;
  round: Round;
  current: Performance | undefined;
  next: Performance | undefined;
};

/** Score and Next keep their places, and whichever is due is the blue one. */
export function MainButtons({ remote, round, current, next }: Props) {
  const router = useRouter();
  const routes = useShowRoutes();
  const nameOf = stageNames(useShow());
  const settling = useSettling(current?.id);

  if (round.status === 'ended') {
    return (
      <View style={styles.buttons}>
        <Button
          label={round.advanceCount > 0 ? 'Advancement' : 'Results'}
          onPress={() => router.navigate(routes.advancement(round.id))}
          style={styles.button}
        />
      </View>
    );
  }

  const scoreIsDue =
    round.type === 'jury'
      ? current !== undefined && !hasResult(current)
      : round.type === 'applause' && !next && !hasResults(round);
  const scoreKind = scoreIsDue ? 'primary' : 'secondary';
  const nextName = next && nameOf(next.participantId);
  const nextLabel = round.status === 'pending' ? 'First up' : 'Next';
  return (
    <View style={styles.buttons}>
      {round.type === 'jury' && (
        <Button
          kind={scoreKind}
          label="Score"
          detail={current && nameOf(current.participantId)}
          numberOfLines={1}
          disabled={!current}
          onPress={() => current && router.navigate(routes.score(current.id))}
          style={styles.button}
        />
      )}
      {round.type === 'applause' && (
        <Button
          kind={scoreKind}
          label="Applause order"
          numberOfLines={1}
          onPress={() => router.navigate(routes.applause(round.id))}
          style={styles.button}
        />
      )}
      <Button
        kind={scoreIsDue ? 'secondary' : 'primary'}
        label={next ? nextLabel : 'Nobody next'}
        detail={nextName}
        accessibilityLabel={next ? `Next performer: ${nextName}` : undefined}
        numberOfLines={1}
        disabled={!next || remote.disabled || settling}
        onPress={() => next && remote.project(next.id)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    paddingHorizontal: layout.gutter,
    paddingTop: 8,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 10,
  },
  button: { flex: 1 },
});
