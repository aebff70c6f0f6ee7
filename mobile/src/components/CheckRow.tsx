import { Icon } from '@/src/components/Icon';
import { Row } from '@/src/components/Row';
import { Touchable } from '@/src/components/Touchable';

type Props = { title: string; checked: boolean; onPress: () => void };

/** One of several choices whose labels are too long for pills. */
export function CheckRow({ title, checked, onPress }: Props) {
  return (
    <Touchable role="radio" aria-checked={checked} onPress={onPress}>
      <Row title={title} trailing={checked && <Icon name="check" size={20} />} />
    </Touchable>
  );
}
