import type { ComponentChildren } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';

import { shrinkToFit } from './shrinkToFit';

/** One observer for all boxes: it reports those that are new or resized together, just before the paint. */
const fitter = new ResizeObserver((entries) =>
  shrinkToFit(entries.map(({ target }) => target as HTMLElement)),
);

type Props = {
  as?: 'div' | 'h1' | 'h2';
  class?: string;
  role?: 'cell' | 'columnheader';
  /** The share of its full size down to which the text shrinks before a word, or a poem's line, is broken. */
  wholeDownTo?: number;
  children: ComponentChildren;
};

/** A box that takes its size from the layout, with text as large as its font size allows and as fits. */
export function FitText({ as = 'div', class: name = '', role, wholeDownTo = 0.5, children }: Props) {
  const box = useRef<HTMLDivElement>(null);
  const fitted = useRef<string | undefined>(undefined);
  const Tag = as as 'div';

  useLayoutEffect(() => {
    const element = box.current;
    if (!element || element.firstElementChild?.innerHTML === fitted.current) return;
    fitted.current = element.firstElementChild?.innerHTML;
    fitter.unobserve(element);
    fitter.observe(element);
  });

  useLayoutEffect(() => {
    const element = box.current;
    return () => void (element && fitter.unobserve(element));
  }, []);

  return (
    <Tag ref={box} class={`fit ${name}`} role={role} data-whole-down-to={wholeDownTo}>
      <span dir="auto">{children}</span>
    </Tag>
  );
}
