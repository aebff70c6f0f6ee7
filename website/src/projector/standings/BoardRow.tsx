import { formatTenths } from '@slam/rules';
import { useLayoutEffect, useRef } from 'preact/hooks';

import { FitText } from '../fit/FitText';
import type { Slot } from './layout';
import type { RowLine } from './lines';

/** Slower than on the phone: a hall needs time to follow a name. */
const GLIDE = { duration: 600, easing: 'cubic-bezier(0.33, 0, 0.2, 1)' };

/** A CSS transition would be lost when the row also moves in the document, which keeps reading order. */
function useGlide(translate: string) {
  const element = useRef<HTMLDivElement>(null);
  const last = useRef(translate);
  useLayoutEffect(() => {
    if (last.current === translate) return;
    if (!matchMedia('(prefers-reduced-motion: reduce)').matches) {
      element.current?.animate({ translate: [last.current, translate] }, GLIDE);
    }
    last.current = translate;
  }, [translate]);
  return element;
}

function Cells({ row: { place, stageName, totalTenths }, tag, notes }: RowLine) {
  const placedByApplause = place !== null && totalTenths === null;
  return (
    <>
      <div class="place" role="cell">
        {place}
      </div>
      <FitText class="name" role="cell">
        {stageName}
      </FitText>
      {(tag || notes.length > 0) && (
        <FitText class="remarks" role="cell" wholeDownTo={0.7}>
          {tag && <span class={`tag ${tag}`}>{tag}</span>}
          {notes.map((note, index) => (
            <span class="note" key={index} dir="auto">
              {note}
            </span>
          ))}
        </FitText>
      )}
      <div class="total" role="cell">
        {placedByApplause ? '' : formatTenths(totalTenths)}
      </div>
    </>
  );
}

function classesOf({ tag, cutAbove, cutBelow, winner }: RowLine): string {
  return ['row', tag, cutAbove && 'cut-above', cutBelow && 'cut-below', winner && 'winner']
    .filter(Boolean)
    .join(' ');
}

export function BoardRow({ line, column, position }: Slot) {
  const translate = `calc(${column} * (100% + var(--gutter))) ${position * 100}%`;
  const element = useGlide(translate);
  const heading = typeof line === 'string';
  return (
    <div ref={element} class={heading ? 'row group' : classesOf(line)} role="row" style={{ translate }}>
      {heading ? <FitText role="columnheader">{line}</FitText> : <Cells {...line} />}
    </div>
  );
}
