import { stageNames, type Round } from '@slam/rules';
import { useRouter } from 'expo-router';
import { Fragment, memo, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { usePerformerMenu } from '@/src/advancement/usePerformerMenu';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { useShowPart } from '@/src/api/useShow';
import { Row } from '@/src/components/Row';
import { Text } from '@/src/components/Text';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { PerformerRow, type RowActions } from '@/src/live/PerformerRow';
import { useKeepInView } from '@/src/live/useKeepInView';
import { useLatePerformer } from '@/src/live/useLatePerformer';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = {
  round: Round;
  onStageId: string | null;
  /** Differs from `onStageId` while a tap is under way. */
  wantedId: string | null;
  disabled: boolean;
  onProject: (performanceId: string) => void;
};

/** The same object on every render, so that a change of performer redraws two rows and not the list. */
function useRowActions(project: RowActions['project']): RowActions {
  const router = useRouter();
  const routes = useShowRoutes();
  const openScore = useStableCallback((id: string) => router.navigate(routes.score(id)));
  const openMenu = useStableCallback(usePerformerMenu());
  return useMemo(() => ({ project, openScore, openMenu }), [project, openScore, openMenu]);
}

export const RunningOrder = memo(function RunningOrder({
  round,
  onStageId,
  wantedId,
  disabled,
  onProject,
}: Props) {
  const styles = useStyles();
  const nameOf = stageNames({ participants: useShowPart((show) => show.participants) });
  const standings = new Map(round.standings.map((row) => [row.performanceId, row]));
  const actions = useRowActions(onProject);
  const addPerformer = useLatePerformer();
  const { listRef, listProps, contentRef, rowRef } = useKeepInView(onStageId);
  return (
    <View style={styles.frame}>
      <ScrollView ref={listRef} {...listProps} nestedScrollEnabled style={StyleSheet.absoluteFill}>
        <View ref={contentRef} testID="running-order" style={styles.list}>
          {round.performances.map((performance, index) => {
            const { id, groupName, participantId } = performance;
            return (
              <Fragment key={id}>
                {groupName !== null && groupName !== round.performances[index - 1]?.groupName && (
                  <Text
                    role="heading"
                    aria-level={2}
                    variant="section"
                    color="secondary"
                    style={styles.group}
                  >
                    {groupName}
                  </Text>
                )}
                <PerformerRow
                  ref={id === onStageId ? rowRef : undefined}
                  performance={performance}
                  name={nameOf(participantId)}
                  standing={standings.get(id)}
                  type={round.type}
                  stage={id === onStageId ? 'on' : id === wantedId ? 'pending' : 'off'}
                  disabled={disabled}
                  actions={actions}
                />
              </Fragment>
            );
          })}
          {round.status !== 'ended' && (
            <Row
              title="Add performer"
              subtitle={round.performances.length === 0 ? 'Nobody is in this round yet.' : null}
              icon="add"
              tone="accent"
              disabled={disabled}
              onPress={() => addPerformer(round)}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 96,
    borderRadius: layout.radius,
    backgroundColor: colors.cell,
    overflow: 'hidden',
  },
  list: { backgroundColor: colors.cell },
  group: { paddingHorizontal: layout.gutter, paddingTop: 10, paddingBottom: 4 },
}));
