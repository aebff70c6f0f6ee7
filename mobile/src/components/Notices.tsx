import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { RoundButton } from '@/src/components/RoundButton';
import { Text } from '@/src/components/Text';
import { themedStyles } from '@/src/theme/themedStyles';

type Options = { tone?: 'refusal' | 'info'; action?: { label: string; onPress: () => void } };
type Notice = Options & { message: string };
type Notify = (message: string, options?: Options) => void;

const VISIBLE_MS = 6000;
const NoticeContext = createContext<Notify | null>(null);

/** Returns a function that shows one line over the header for a few seconds; by default as a refusal. */
export function useNotice(): Notify {
  const notify = use(NoticeContext);
  if (!notify) throw new Error('useNotice needs a NoticeProvider above it');
  return notify;
}

export function NoticeProvider({ children }: { children: ReactNode }) {
  const [notice, setNotice] = useState<Notice | null>(null);
  const [notify] = useState<Notify>(
    () => (message: string, options?: Options) => setNotice({ message, ...options }),
  );
  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => setNotice(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  const toast = notice && <Toast {...notice} onDismiss={() => setNotice(null)} />;
  return (
    <NoticeContext value={notify}>
      {children}
      {toast && Platform.OS === 'ios' ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>
      ) : (
        toast
      )}
    </NoticeContext>
  );
}

function Toast({ message, tone = 'refusal', action, onDismiss }: Notice & { onDismiss: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.anchor, { top: insets.top + 8 }]}>
      <View role="alert" style={styles.toast}>
        {tone === 'refusal' ? <Icon name="warning" color="danger" /> : <Icon name="check" />}
        <Text variant="callout" style={styles.message}>
          {message}
        </Text>
        {action && (
          <RoundButton
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
        <IconButton label="Dismiss" icon="close" onPress={onDismiss} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { position: 'absolute', left: 8, right: 8, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    padding: 4,
    paddingLeft: layout.gutter,
    borderRadius: layout.buttonRadius,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.cell,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.25)',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: 6 },
}));
