import type { ComponentChildren } from 'preact';
import { useId } from 'preact/hooks';

type Props = { title: string; footnote?: string; children: ComponentChildren };

export function Section({ title, footnote, children }: Props) {
  const id = useId();
  return (
    <section aria-labelledby={id}>
      <h2 id={id}>{title}</h2>
      {children}
      {footnote && <p class="footnote">{footnote}</p>}
    </section>
  );
}
