import type { ComponentChildren } from 'preact';

type Props = { title: string; advice: string; children?: ComponentChildren };

/** A page for whoever sets up the laptop, shown in place of the display. */
export function Notice({ title, advice, children }: Props) {
  return (
    <main class="notice">
      <h1>{title}</h1>
      <p>{advice}</p>
      {children}
    </main>
  );
}
