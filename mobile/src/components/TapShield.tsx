import { useLayoutEffect } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

import { layout } from '@/constants/layout';
import { motion } from '@/constants/motion';

/** A screen that comes later than this is no longer under a finger that is still tapping. */
const TAP_MEMORY_MS = 1000;

const useShield = create<{ y: number | null }>(() => ({ y: null }));
let lastTap = { y: 0, at: -Infinity };

export function noteTap(event?: GestureResponderEvent) {
  // A key press has no position.
  const y = event?.nativeEvent?.pageY;
  lastTap = { y: y ?? 0, at: y ? Date.now() : -Infinity };
}

function raise() {
  if (Date.now() - lastTap.at < TAP_MEMORY_MS) useShield.setState({ y: lastTap.y });
}

/**
 * Lies on top of each screen and dialog. When a tap makes one come or go, it covers the height of that tap
 * for a moment, so the second half of a double tap presses nothing there. All else answers at once.
 */
export function TapShield() {
  const shield = useShield();
  useLayoutEffect(() => {
    raise();
    return raise;
  }, []);
  useLayoutEffect(() => {
    if (shield.y === null) return;
    const timer = setTimeout(() => useShield.setState({ y: null }), motion.doubleTapMs);
    return () => clearTimeout(timer);
  }, [shield]);
  if (shield.y === null) return null;
  return <View collapsable={false} style={[styles.band, { top: shield.y - layout.target / 2 }]} />;
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, height: layout.target },
});
