import { layout } from '@/constants/layout';
import { typography } from '@/constants/typography';
import type { DateFieldProps } from '@/src/components/DateField';
import { Section } from '@/src/components/Section';
import { useColors } from '@/src/theme/useColors';

export function DateField({ label, value, error, onChange }: DateFieldProps) {
  const colors = useColors();
  return (
    <Section bare title={label} error={error}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...typography.body,
          fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
          minHeight: 46,
          padding: `0 ${layout.gutter}px`,
          border: 0,
          borderRadius: layout.radius,
          background: colors.cell,
          color: colors.text,
        }}
      />
    </Section>
  );
}
