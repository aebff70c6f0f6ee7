import {
  TIE_METHOD_LABELS,
  tieMethod,
  whyMethodCannotHelp,
  type Show,
  type TieGroup,
  type TieMethod,
} from '@slam/rules';

import { Pills } from '@/src/components/Pills';
import { Section } from '@/src/components/Section';

type Props = { show: Show; tie: TieGroup; value?: TieMethod; onChange: (method: TieMethod) => void };

export function MethodPicker({ show, tie, value, onChange }: Props) {
  const options = tieMethod.options.map((method) => {
    const reason = whyMethodCannotHelp(show, tie, method);
    return { value: method, label: TIE_METHOD_LABELS[method], disabled: reason !== null, reason };
  });
  const reasons = options.flatMap(({ label, reason }) => (reason ? `${label}: ${reason}` : []));
  return (
    <Section bare title="Method" note={reasons.join(' ')}>
      <Pills label="Method" options={options} value={value} onChange={onChange} />
    </Section>
  );
}
