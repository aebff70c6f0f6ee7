import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { Separator } from '@/src/components/Separator';
import { Text } from '@/src/components/Text';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = {
  title?: string;
  note?: string | null;
  error?: string | null;
  /** No cell behind the children and no hairlines between them, as for pills. */
  bare?: boolean;
  children?: ReactNode;
};

/** An inset group of rows with hairlines between them. */
export function Section({ title, note, error, bare, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" aria-level={2} variant="section" color="secondary" style={styles.inset}>
          {title}
        </Text>
      ) : null}
      <View style={bare ? styles.bare : styles.group}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && !bare && <Separator />}
            {child}
          </Fragment>
        ))}
      </View>
      {error ? (
        <Text role="alert" variant="footnote" color="danger" style={styles.inset}>
          {error}
        </Text>
      ) : null}
      {note ? (
        <Text variant="footnote" color="secondary" style={styles.inset}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: 6 },
  inset: { paddingHorizontal: layout.gutter },
  group: { borderRadius: layout.radius, backgroundColor: colors.cell, overflow: 'hidden' },
  bare: { gap: 8 },
}));
