import { countOf } from '@slam/rules';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { RoundButton } from '@/src/components/RoundButton';
import { Text } from '@/src/components/Text';
import type { Remote } from '@/src/live/useRemote';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = { remote: Remote; sections: readonly string[] };

function positionOf(index: number, count: number): string {
  if (count === 0) return 'No text to show';
  return index < 0 ? `Name only · ${countOf(count, 'section')}` : `Section ${index + 1} of ${count}`;
}

export function TextPager({ remote, sections }: Props) {
  const styles = useStyles();
  const { intent, display, disabled, send } = remote;
  const index = sections.length === 0 ? -1 : intent.sectionIndex;
  const turnTo = (sectionIndex: number) => send({ view: 'performer', sectionIndex }, intent.performanceId);
  const projected = index >= 0 && display.view === 'performer' && display.sectionIndex === index;
  const preview = sections[Math.max(index, 0)]?.replaceAll('\n', ' / ');
  return (
    <View style={styles.pager}>
      <RoundButton
        label="Previous section"
        icon="back"
        disabled={disabled || index < 0}
        onPress={() => turnTo(index - 1)}
      />
      <View testID="pager" style={styles.texts}>
        <Text color="secondary" center numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.position}>
          {positionOf(index, sections.length)}
        </Text>
        {preview ? (
          <Text
            variant="callout"
            color={projected ? 'text' : 'secondary'}
            center
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {preview}
          </Text>
        ) : null}
      </View>
      <RoundButton
        label="Next section"
        icon="forward"
        disabled={disabled || index >= sections.length - 1}
        onPress={() => turnTo(index + 1)}
      />
    </View>
  );
}

const useStyles = themedStyles(() => ({
  pager: {
    paddingHorizontal: layout.gutter,
    paddingBottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1 },
  position: { fontSize: 12 },
}));
