import { getParticipant, totalOf, type Performance } from '@slam/rules';
import { useIsFocused } from 'expo-router';
import { memo, useEffect, useEffectEvent, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout } from '@/constants/layout';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { ConnectionBanner } from '@/src/api/ConnectionBanner';
import { useShow } from '@/src/api/useShow';
import { Button } from '@/src/components/Button';
import { RoundButton } from '@/src/components/RoundButton';
import { Screen } from '@/src/components/Screen';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useSettling } from '@/src/hooks/useSettling';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { HardwareKeys } from '@/src/scoring/HardwareKeys';
import { KeyGrid } from '@/src/scoring/KeyGrid';
import { MarkSlots } from '@/src/scoring/MarkSlots';
import { ScoreConflict } from '@/src/scoring/ScoreConflict';
import { TotalReadout } from '@/src/scoring/TotalReadout';
import { useScoreEntry, type ScoreEntry } from '@/src/scoring/useScoreEntry';
import { useScoreMenu } from '@/src/scoring/useScoreMenu';

/** Long enough to see "Locked", and for the second half of a double tap to land here and not on Next. */
const LINGER_MS = 600;

const SteadyButton = memo(Button);

function LockButton({ entry }: { entry: ScoreEntry }) {
  const { mode, busy, done, sheet } = entry;
  const settling = useSettling(mode === 'locked');
  const lock = useStableCallback(entry.lock);
  if (!busy && (mode === 'locked' || mode === 'waiting')) {
    return <SteadyButton kind="secondary" label="Edit" icon="edit" disabled={done} onPress={entry.edit} />;
  }
  return (
    <SteadyButton label="Lock" icon="lock" busy={busy} disabled={!sheet.marks || settling} onPress={lock} />
  );
}

export function ScoreForm({ performance }: { performance: Performance }) {
  const show = useShow();
  const routes = useShowRoutes();
  const entry = useScoreEntry(performance);
  const menu = useScoreMenu(performance, entry);
  const press = useStableCallback(entry.press);
  const openMenu = useStableCallback(menu.open);
  const more = useMemo(() => <RoundButton label="More" icon="more" onPress={openMenu} />, [openMenu]);
  const focused = useIsFocused();
  const close = useEffectEvent(useGoBack(routes.live));
  const { marksTenths, deductionTenths, participantId } = performance;
  const lockedTenths = marksTenths && totalOf(marksTenths, show.competition.strikeScoring, deductionTenths);
  const score = { entry, performance, lockedTenths };
  const inConflict = entry.mode === 'conflict';

  useEffect(() => {
    if (!entry.done || !focused) return;
    const timer = setTimeout(() => close(), LINGER_MS);
    return () => clearTimeout(timer);
  }, [entry.done, focused]);

  return (
    <Screen
      sheet
      title={getParticipant(show, participantId).stageName}
      backTo={routes.live}
      right={more}
      banner={<ConnectionBanner />}
      scroll={inConflict}
      footer={!inConflict && <LockButton entry={entry} />}
    >
      {inConflict ? (
        <ScoreConflict {...score} />
      ) : (
        <ScrollView bounces={false} keyboardShouldPersistTaps="always" contentContainerStyle={styles.form}>
          <MarkSlots entry={entry} />
          <TotalReadout {...score} onDeduction={menu.askDeduction} />
          <KeyGrid disabled={!entry.editable} onKey={press} />
        </ScrollView>
      )}
      {focused && entry.editable && (
        <HardwareKeys
          onKey={press}
          onEnter={() => (entry.sheet.marks ? entry.lock() : entry.press('next'))}
          onMove={(by) => entry.select(entry.sheet.keypad.cursor + by)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, paddingHorizontal: layout.gutter, paddingBottom: 4, gap: 8 },
});
