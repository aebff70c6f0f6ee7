import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { layout } from '@/constants/layout';
import { TapShield } from '@/src/components/TapShield';
import { Text } from '@/src/components/Text';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = { title: string; message?: string; onDismiss: () => void; children: ReactNode };

/** A centred card, shown while it is mounted. `useDialogs` covers the usual questions. */
export function Dialog({ title, message, onDismiss, children }: Props) {
  const styles = useStyles();
  const card = (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <View onAccessibilityEscape={onDismiss} style={styles.card}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            <Text role="heading" variant="headline" center>
              {title}
            </Text>
            {message ? (
              <Text variant="callout" color="secondary" center>
                {message}
              </Text>
            ) : null}
          </View>
          {children}
        </ScrollView>
      </View>
      <TapShield />
    </KeyboardAvoidingView>
  );
  // iOS will not present a Modal from a view that a sheet already covers.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{card}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      {card}
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  card: {
    width: '90%',
    maxWidth: layout.dialogWidth,
    maxHeight: '85%',
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.pill,
    backgroundColor: colors.cell,
  },
  content: { padding: layout.gutter, gap: 8 },
  texts: { paddingTop: 4, paddingBottom: 8, gap: 6 },
}));
