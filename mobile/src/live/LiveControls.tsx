import { hasResults, nextPerformance, sectionsOf, type Round } from '@slam/rules';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { LineupNotice } from '@/src/advancement/LineupNotice';
import { useShow } from '@/src/api/useShow';
import { EmptyState } from '@/src/components/States';
import { useIsWide } from '@/src/hooks/useIsWide';
import { MainButtons } from '@/src/live/MainButtons';
import { ProjectorStatus } from '@/src/live/ProjectorStatus';
import { RunningOrder } from '@/src/live/RunningOrder';
import { StagePreview } from '@/src/live/StagePreview';
import { TextPager } from '@/src/live/TextPager';
import { TimerBlock } from '@/src/live/TimerBlock';
import { useRemote } from '@/src/live/useRemote';
import { ViewStrip } from '@/src/live/ViewStrip';
import { UnsentLocks } from '@/src/scoring/UnsentLocks';

/** Only the running order gives way to a small screen; the rest scrolls only once that is down to two rows. */
export function LiveControls({ round }: { round: Round | undefined }) {
  const show = useShow();
  const remote = useRemote();
  const { display, intent } = remote;
  const wide = useIsWide();
  const onStageId = round?.status === 'ended' && display.view !== 'performer' ? null : display.performanceId;
  const current = round?.performances.find(({ id }) => id === intent.performanceId);
  const next = round && nextPerformance(round, current?.id ?? null);
  const sections = current ? sectionsOf(show, current) : [];
  const hasTexts = show.participants.some((participant) => participant.sections.length > 0);
  // Before and after an open stage, the standings of the scored rounds can still be shown.
  const withStandings =
    round !== undefined &&
    (round.type !== 'unscored' || (round.status !== 'running' && show.rounds.some(hasResults)));

  const order = (
    <View style={wide ? styles.sidebar : styles.order}>
      {round && <LineupNotice round={round} />}
      <UnsentLocks shownRoundId={round?.id} />
      {round ? (
        <RunningOrder
          round={round}
          onStageId={onStageId}
          wantedId={intent.performanceId === display.performanceId ? null : intent.performanceId}
          disabled={remote.disabled}
          onProject={remote.project}
        />
      ) : (
        <EmptyState icon="list" message="No rounds yet. The organizer adds them on the competition’s page." />
      )}
    </View>
  );

  return (
    <View style={styles.panes}>
      {wide && order}
      <ScrollView bounces={false} style={styles.pane} contentContainerStyle={styles.controls}>
        <ProjectorStatus remote={remote} />
        {wide ? <StagePreview sections={sections} /> : order}
        {hasTexts && <TextPager remote={remote} sections={sections} />}
        <ViewStrip remote={remote} performanceId={(current ?? next)?.id} withStandings={withStandings} />
        <TimerBlock remote={remote} />
        {round && <MainButtons remote={remote} round={round} current={current} next={next} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  controls: { flexGrow: 1, paddingBottom: 12 },
  order: { flexGrow: 1, paddingHorizontal: layout.gutter, paddingBottom: 8, gap: 6 },
  sidebar: { width: layout.sidebarWidth, paddingLeft: layout.gutter, paddingBottom: 12, gap: 6 },
});
