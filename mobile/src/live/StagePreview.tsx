import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { useShow } from '@/src/api/useShow';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { describeProjection } from '@/src/live/projection';
import { themedStyles } from '@/src/theme/themedStyles';

/** On a wide screen there is room for the whole projected section. */
export function StagePreview({ sections }: { sections: readonly string[] }) {
  const styles = useStyles();
  const show = useShow();
  const { view, sectionIndex } = show.display;
  const text = view === 'performer' ? sections[sectionIndex] : undefined;
  return (
    <View style={styles.card}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {text === undefined && <Icon name={view} size={44} color="secondary" />}
        <Text variant={text === undefined ? 'largeTitle' : 'title'} center style={styles.text}>
          {text ?? describeProjection(show).subject}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexGrow: 1,
    marginHorizontal: layout.gutter,
    marginBottom: 8,
    borderRadius: layout.radius,
    backgroundColor: colors.cell,
    overflow: 'hidden',
  },
  content: { padding: 24, alignItems: 'center', justifyContent: 'center', gap: 12 },
  text: { flexShrink: 1, maxWidth: '100%', overflow: 'hidden' },
}));
