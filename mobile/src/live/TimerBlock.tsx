import { formatClock, hasTime } from '@slam/rules';
import { useState } from 'react';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { RoundButton } from '@/src/components/RoundButton';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { Clock } from '@/src/live/Clock';
import { TimeLimitDialog } from '@/src/live/TimeLimitDialog';
import type { Remote } from '@/src/live/useRemote';
import { useSettling } from '@/src/hooks/useSettling';
import { themedStyles } from '@/src/theme/themedStyles';

export function TimerBlock({ remote }: { remote: Remote }) {
  const styles = useStyles();
  const { display, intent, disabled, send } = remote;
  const [choosingLimit, setChoosingLimit] = useState(false);
  const settling = useSettling(intent.timerRunning);
  const limit = formatClock(display.timerLimitSec);
  const unconfirmed = intent.timerRunning !== (display.timerStartedAt !== null);

  return (
    <View style={styles.block}>
      <View style={styles.side}>
        <Touchable
          aria-label={`Time limit ${limit}`}
          disabled={disabled}
          onPress={() => setChoosingLimit(true)}
          style={[styles.limit, disabled && styles.off]}
        >
          <Text variant="footnote" color="accent" maxFontSizeMultiplier={1.3}>
            {limit}
          </Text>
        </Touchable>
        <RoundButton
          label="Reset timer"
          icon="reset"
          disabled={disabled || !hasTime(display)}
          onPress={() => send({ timer: 'reset' }, intent.performanceId)}
        />
      </View>
      <View style={styles.middle}>
        <Clock timer={display} />
        <Touchable
          role="switch"
          aria-label="Show on projector"
          aria-checked={intent.timerVisible}
          aria-busy={intent.timerVisible !== display.timerVisible}
          disabled={disabled}
          onPress={() => send({ timerVisible: !intent.timerVisible })}
          style={[styles.toggle, disabled && styles.off]}
        >
          <Icon
            name={intent.timerVisible ? 'toggleOn' : 'toggleOff'}
            color={display.timerVisible ? 'accent' : 'secondary'}
          />
          <Text
            variant="footnote"
            color={display.timerVisible ? 'accent' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            Show on projector
          </Text>
        </Touchable>
      </View>
      <Touchable
        aria-label={intent.timerRunning ? 'Pause timer' : 'Start timer'}
        aria-busy={unconfirmed}
        disabled={disabled || settling}
        onPress={() =>
          intent.timerRunning ? send({ timer: 'pause' }, intent.performanceId) : send({ timer: 'start' })
        }
        style={[styles.transport, !unconfirmed && styles.confirmed, disabled && styles.off]}
      >
        <Icon
          name={intent.timerRunning ? 'pause' : 'play'}
          size={34}
          color={unconfirmed ? 'danger' : 'onFill'}
        />
      </Touchable>
      {choosingLimit && (
        <TimeLimitDialog
          limitSec={display.timerLimitSec}
          onAnswer={(timerLimitSec) => {
            if (timerLimitSec !== null) void send({ timerLimitSec });
            setChoosingLimit(false);
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { paddingHorizontal: layout.gutter, flexDirection: 'row', alignItems: 'center' },
  side: { width: layout.transport, paddingTop: 6, alignItems: 'flex-start', gap: 4 },
  limit: {
    minWidth: layout.target,
    height: layout.target,
    paddingHorizontal: 6,
    borderRadius: layout.target / 2,
    backgroundColor: colors.cell,
    alignItems: 'center',
    justifyContent: 'center',
  },
  middle: { flex: 1, paddingTop: 6, alignItems: 'center' },
  // The target reaches up under the clock's baseline, which keeps the block short.
  toggle: { height: layout.target, marginTop: -12, flexDirection: 'row', alignItems: 'center', gap: 6 },
  transport: {
    width: layout.transport,
    height: layout.transport,
    marginTop: 6,
    borderRadius: layout.transport / 2,
    borderWidth: 3,
    borderColor: colors.dangerFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  confirmed: { backgroundColor: colors.dangerFill },
  off: { opacity: 0.4 },
}));
