import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';

import { motion } from '@/constants/motion';
import { DragHandle, type ReorderItem } from '@/src/components/reorder/ReorderRow';

type Props = {
  items: readonly ReorderItem[];
  renderRow: (item: ReorderItem, index: number, handle: ReactNode) => ReactNode;
  onChange: (ids: string[]) => void;
};

export function DragList({ items, renderRow, onChange }: Props) {
  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <Sortable.Grid
        customHandle
        columns={1}
        data={[...items]}
        overDrag="none"
        activeItemScale={1}
        inactiveItemOpacity={1}
        dragActivationDelay={0}
        // A touch on the handle is always a drag, however fast it starts.
        dragActivationFailOffset={Infinity}
        activationAnimationDuration={motion.fadeMs}
        dropAnimationDuration={motion.layoutMs}
        itemEntering={null}
        itemExiting={null}
        onDragEnd={({ data }) => onChange(data.map(({ id }) => id))}
        renderItem={({ item, index }) =>
          renderRow(
            item,
            index,
            <Sortable.Handle>
              <DragHandle title={item.title} />
            </Sortable.Handle>,
          )
        }
      />
    </GestureHandlerRootView>
  );
}
