import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { formatDate } from '@slam/rules';
import { useState } from 'react';
import { Platform } from 'react-native';

import { fromDay, toDay } from '@/src/components/days';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';

export type DateFieldProps = {
  label: string;
  value: string;
  error?: string;
  onChange: (day: string) => void;
};

export function DateField({ label, value, error, onChange }: DateFieldProps) {
  const [open, setOpen] = useState(false);
  return (
    <Section title={label} error={error}>
      <Row
        title={formatDate(value)}
        accessibilityLabel={`${label}, ${formatDate(value)}`}
        chevron
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          testID="date-picker"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={fromDay(value)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(false);
            onChange(toDay(date));
          }}
        />
      )}
    </Section>
  );
}
