import type { ComponentChildren } from 'preact';
import { useEffect, useState } from 'preact/hooks';

import { FitText } from '../fit/FitText';
import { useAspect } from '../useAspect';
import { BoardRow } from './BoardRow';
import { layOut, pagesOf } from './layout';
import type { RowLine } from './lines';

const PAGE_MS = 10_000;
/** The board is flatter than the screen, and more so under the winners. */
const FLATNESS = { alone: 1.2, underWinners: 1.7 };

function useTurningPage(pageCount: number): number {
  const [turns, setTurns] = useState(0);
  useEffect(() => {
    if (pageCount < 2) return;
    const turning = setInterval(() => setTurns((count) => count + 1), PAGE_MS);
    return () => clearInterval(turning);
  }, [pageCount]);
  return turns % Math.max(1, pageCount);
}

type Props = { title: string; lines: RowLine[]; children?: ComponentChildren };

export function Board({ title, lines, children }: Props) {
  const pages = pagesOf(lines);
  const page = useTurningPage(pages.length);
  const aspect = useAspect() * (children ? FLATNESS.underWinners : FLATNESS.alone);
  const { slots, columns, depth, widthEm } = layOut(pages[page] ?? [], aspect);

  return (
    <div class="standings" style={{ '--columns': columns, '--depth': depth, '--width-em': widthEm }}>
      {children}
      <div class="heading">
        <FitText as="h1">{title}</FitText>
        {pages.length > 1 && (
          <p>
            Page {page + 1} of {pages.length}
          </p>
        )}
      </div>
      <div class="board" role="table" aria-label={title} key={page}>
        {slots.map((slot) => (
          <BoardRow key={typeof slot.line === 'string' ? slot.line : slot.line.row.participantId} {...slot} />
        ))}
      </div>
    </div>
  );
}
