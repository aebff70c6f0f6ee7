import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ReorderRow, type ReorderItem } from '@/src/components/reorder/ReorderRow';
import { useOnDemand } from '@/src/hooks/useOnDemand';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { haptics } from '@/src/theme/haptics';

type Props = {
  items: readonly ReorderItem[];
  onChange: (ids: string[]) => void;
  /** Makes the names tappable. */
  onPress?: (id: string) => void;
  /** Turns on the swipe actions: to top, to end and remove. */
  onRemove?: (id: string) => void;
  disabled?: boolean;
  /** Leaves out dragging, and never fetches its libraries. */
  arrowsOnly?: boolean;
};

// Dragging needs the animation and gesture libraries, a third of the web build. The arrows work without them.
const loadDragging = () => import('@/src/components/reorder/DragList');
const loadNothing = async () => undefined;

const SCREENFUL = 12;

/** Goes inside a `Section`. Its arrows are named "Move <title> up" and "Move <title> down". */
export function ReorderList(props: Props) {
  const onChange = useStableCallback(props.onChange);
  const onPress = useStableCallback(props.onPress);
  const onRemove = useStableCallback(props.onRemove);
  return (
    <MemoizedRows
      {...props}
      onChange={onChange}
      onPress={props.onPress && onPress}
      onRemove={props.onRemove && onRemove}
    />
  );
}

/** Typing in a field beside a long list must not redraw it. */
const MemoizedRows = memo(Rows, (before, after) => appearanceOf(before) === appearanceOf(after));

function appearanceOf({ items, disabled, onPress, onRemove }: Props): string {
  return JSON.stringify([items, disabled, Boolean(onPress), Boolean(onRemove)]);
}

function Rows({ items, onChange, onPress, onRemove, disabled, arrowsOnly }: Props) {
  // The screen opens on the first rows. The others, and dragging, are drawn behind it without holding up a tap.
  const drawn = useDeferredValue(Infinity, SCREENFUL);
  const dragging = useDeferredValue(useOnDemand(arrowsOnly ? loadNothing : loadDragging));
  // The draggable list replaces these rows when it arrives, which would swallow a tap that is under way.
  const [held, setHeld] = useState(false);
  const letGo = () => setTimeout(() => setHeld(false));

  const renderRow = (item: ReorderItem, index: number, handle?: ReactNode) => (
    <ReorderRow
      key={item.id}
      item={item}
      index={index}
      count={items.length}
      handle={handle}
      disabled={disabled}
      onPress={onPress && (() => onPress(item.id))}
      onRemove={onRemove && (() => onRemove(item.id))}
      onMove={(to) => {
        haptics.selection();
        const ids = items.map(({ id }) => id).filter((id) => id !== item.id);
        ids.splice(to, 0, item.id);
        onChange(ids);
      }}
    />
  );
  if (dragging && !disabled && !held)
    return <dragging.DragList items={items} renderRow={renderRow} onChange={onChange} />;
  return (
    <View onPointerDown={() => setHeld(true)} onPointerUp={letGo} onPointerLeave={letGo}>
      {items.slice(0, drawn).map((item, index) => renderRow(item, index, arrowsOnly ? false : undefined))}
    </View>
  );
}
