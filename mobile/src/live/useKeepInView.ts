import { useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { useReducedMotion } from '@/src/hooks/useReducedMotion';

/** Scrolls a list to the row that holds `rowRef` when `rowId` changes, unless that row is in full view. */
export function useKeepInView(rowId: string | null) {
  const listRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const rowRef = useRef<View>(null);
  const offset = useRef(0);
  const [listHeight, setListHeight] = useState(0);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (!contentRef.current || listHeight === 0) return;
    rowRef.current?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      if (top >= offset.current && top + height <= offset.current + listHeight) return;
      // The performer before stays visible, since that score is often still to come.
      const above = Math.max(0, Math.min(height, listHeight - height));
      listRef.current?.scrollTo({ y: Math.max(0, top - above), animated });
    });
  }, [rowId, listHeight, animated]);

  const listProps: ScrollViewProps = {
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => setListHeight(nativeEvent.layout.height),
  };
  return { listRef, listProps, contentRef, rowRef };
}
