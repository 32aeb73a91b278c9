import { type ReactNode, useCallback, useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { gap } from '../../theme/tokens';
import { hapticTick } from '../haptic-tick';
import { DragHandleContext } from './drag-handle';

interface Props<Item> {
  readonly scroll: ScrollViewProps;
  readonly top: ReactNode;
  readonly items: readonly Item[];
  readonly idOf: (item: Item) => string;
  readonly renderItem: (item: Item) => ReactNode;
  readonly onMove: (id: string, toIndex: number) => void;
}

const LIFT = {
  activeItemScale: 1.02,
  activeItemShadowOpacity: 0.15,
  inactiveItemOpacity: 0.7,
} as const;

const asHandle = (handle: ReactNode): ReactNode => (
  <Sortable.Handle>{handle}</Sortable.Handle>
);

export function SortableScroll<Item>(props: Props<Item>): ReactNode {
  const { items, renderItem } = props;
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [isDragging, setDragging] = useState(false);
  const data = useMemo(() => [...items], [items]);
  const renderCell = useCallback(
    ({ item }: { readonly item: Item }) => renderItem(item),
    [renderItem]
  );

  return (
    <Animated.ScrollView {...props.scroll} ref={scroller}>
      {props.top}
      <DragHandleContext value={asHandle}>
        <Sortable.Grid
          {...LIFT}
          customHandle
          columns={1}
          rowGap={gap.m}
          data={data}
          keyExtractor={props.idOf}
          renderItem={renderCell}
          scrollableRef={scroller}
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          overDrag="vertical"
          itemEntering={null}
          itemsLayoutTransitionMode="reorder"
          // While this is on, the library runs a callback on every frame.
          autoScrollEnabled={isDragging}
          onDragStart={() => {
            hapticTick();
            setDragging(true);
          }}
          onDragEnd={({ key, toIndex }) => {
            setDragging(false);
            props.onMove(key, toIndex);
          }}
        />
      </DragHandleContext>
    </Animated.ScrollView>
  );
}
