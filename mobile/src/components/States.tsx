import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { layout } from '@/constants/layout';
import { Button } from '@/src/components/Button';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { useColors } from '@/src/theme/useColors';

export function LoadingState({ label = 'Loading' }: { label?: string }) {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={colors.secondary} />
    </View>
  );
}

type EmptyProps = {
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, message, action }: EmptyProps) {
  return (
    <View style={styles.state}>
      {icon && <Icon name={icon} size={44} color="secondary" />}
      {title ? (
        <Text variant="title" center>
          {title}
        </Text>
      ) : null}
      <Text color="secondary" center style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

type ErrorProps = { title?: string; message: string; onRetry?: () => void };

export function ErrorState({ title = 'Could not load', message, onRetry }: ErrorProps) {
  return (
    <View role="alert" style={styles.fill}>
      <EmptyState
        icon="warning"
        title={title}
        message={message}
        action={onRetry && { label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 12 },
  message: { maxWidth: layout.dialogWidth },
  action: { marginTop: 8, minWidth: 200 },
});
