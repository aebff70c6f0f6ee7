import { countOf, splitSections } from '@slam/rules';

import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';
import { Text } from '@/src/components/Text';
import { TextField } from '@/src/components/TextField';

type Props = { text: string; error?: string; onChange: (text: string) => void };

export function PoemField({ text, error, onChange }: Props) {
  const sections = splitSections(text);
  return (
    <>
      <TextField
        multiline
        label="Text (optional)"
        note="Type or paste the poem. A blank line starts a new section for the projector."
        autoCorrect={false}
        value={text}
        error={error}
        onChangeText={onChange}
      />
      {sections.length > 0 && (
        <Section title={countOf(sections.length, 'section')}>
          {sections.map((section, index) => {
            const lines = section.split('\n');
            const number = (
              <Text variant="figure" color="secondary">
                {index + 1}
              </Text>
            );
            return (
              <Row
                key={index}
                leading={number}
                title={lines[0] ?? ''}
                value={countOf(lines.length, 'line')}
              />
            );
          })}
        </Section>
      )}
    </>
  );
}
