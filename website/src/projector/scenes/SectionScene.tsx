import { FitText } from '../fit/FitText';
import { useAspect } from '../useAspect';
import { poemColumns } from './poemColumns';

type Props = { text: string };

export function SectionScene({ text }: Props) {
  return (
    <FitText class="poem" wholeDownTo={0.3}>
      {poemColumns(text, useAspect()).map((column, index) => (
        <p key={index}>{column}</p>
      ))}
    </FitText>
  );
}
