import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = { sidebar: ReactNode; detailLabel?: string; children: ReactNode };

export function SplitView({ sidebar, detailLabel, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.split}>
      <View style={styles.sidebar}>{sidebar}</View>
      <View role={detailLabel ? 'region' : undefined} aria-label={detailLabel} style={styles.detail}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  sidebar: {
    width: layout.sidebarWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.separator,
  },
  detail: { flex: 1 },
}));
