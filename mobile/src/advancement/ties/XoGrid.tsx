import { View } from 'react-native';

import { xCount, type XoVote } from '@slam/rules';

import { layout } from '@/constants/layout';
import { Section } from '@/src/components/Section';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = {
  title: string;
  performers: { id: string; title: string }[];
  jurySize: number;
  votes: XoVote[];
  onPress: (juror: number, performanceId: string) => void;
};

/** Each name has its own line, so that seven full-size cells fit under it on a small phone. */
export function XoGrid({ title, performers, jurySize, votes, onPress }: Props) {
  const styles = useStyles();
  const jurors = Array.from({ length: jurySize }, (_, slot) => slot + 1);
  return (
    <Section title={title}>
      {performers.map(({ id, title: name }) => (
        <View key={id} style={styles.performer}>
          <View style={styles.heading}>
            <Text numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="figure" color="secondary">
              {xCount(votes, id)} X
            </Text>
          </View>
          <View style={styles.cells}>
            {jurors.map((juror) => {
              const mark = votes.find((vote) => vote.juror === juror && vote.performanceId === id)?.mark;
              return (
                <Touchable
                  key={juror}
                  aria-label={`Juror ${juror}, ${name}: ${mark ?? 'no mark'}`}
                  onPress={() => onPress(juror, id)}
                  style={styles.target}
                >
                  <View style={[styles.cell, mark && styles[mark]]}>
                    <Text
                      variant={mark ? 'headline' : 'footnote'}
                      color={mark ? INK[mark] : 'secondary'}
                      maxFontSizeMultiplier={1.3}
                    >
                      {mark ?? juror}
                    </Text>
                    {mark && (
                      <Text color={INK[mark]} allowFontScaling={false} style={styles.juror}>
                        {juror}
                      </Text>
                    )}
                  </View>
                </Touchable>
              );
            })}
          </View>
        </View>
      ))}
    </Section>
  );
}

const INK = { X: 'onFill', O: 'text' } as const;

const useStyles = themedStyles((colors) => ({
  performer: { paddingVertical: 8, gap: 2 },
  heading: { paddingHorizontal: layout.gutter, flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
  cells: { paddingHorizontal: layout.gutter - 2, flexDirection: 'row' },
  target: { flex: 1, height: layout.target, padding: 2 },
  cell: {
    flex: 1,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.separator,
    alignItems: 'center',
    justifyContent: 'center',
  },
  juror: { position: 'absolute', top: 2, left: 4, fontSize: 10 },
  X: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  O: { borderColor: colors.pill, backgroundColor: colors.pill },
}));
