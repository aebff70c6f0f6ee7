import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = {
  title: string;
  subtitle?: string | null;
  /** Secondary text at the end of the row. */
  value?: string | null;
  /** Under the subtitle, where it takes no room from a long title. */
  badge?: ReactNode;
  /** Beside the texts, or under them where large type would leave them too narrow. */
  tag?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Colours the title, for a row that acts rather than leads somewhere. */
  tone?: 'accent' | 'danger';
  chevron?: boolean;
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
};

export function Row({ title, subtitle, value, icon, tone, selected, disabled, onPress, ...props }: Props) {
  const styles = useStyles();
  const style = [styles.row, selected && styles.selected];
  const texts = (
    <View style={props.tag ? styles.taggedTexts : styles.texts}>
      <Text variant={selected ? 'headline' : 'body'} color={disabled ? 'secondary' : tone} numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="footnote" color="secondary">
          {subtitle}
        </Text>
      ) : null}
      {props.badge ? <View style={styles.badge}>{props.badge}</View> : null}
    </View>
  );
  const content = (
    <>
      {props.leading}
      {icon && <Icon name={icon} color={disabled ? 'secondary' : (tone ?? 'accent')} />}
      {props.tag ? (
        <View style={styles.tagged}>
          {texts}
          {props.tag}
        </View>
      ) : (
        texts
      )}
      {value ? (
        <Text variant="callout" color="secondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {props.trailing}
      {props.chevron && <Icon name="forward" size={14} color="secondary" />}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={props.accessibilityLabel}
      testID={props.testID}
      disabled={disabled}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={style}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 46,
    paddingHorizontal: layout.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  selected: { backgroundColor: colors.selection },
  texts: { flex: 1, paddingVertical: 10, gap: 2 },
  tagged: {
    flex: 1,
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  taggedTexts: { flexGrow: 1, flexBasis: 120, gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
  value: { maxWidth: '50%', textAlign: 'right' },
}));
