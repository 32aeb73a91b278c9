import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useRef,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { gap } from '../theme/tokens';
import { PageFrame } from './page';

/** About a screenful first, and little more kept around it. */
export const SHORT_WINDOW = {
  initialNumToRender: 7,
  maxToRenderPerBatch: 5,
  windowSize: 3,
} as const;

interface Props<Item> {
  readonly header: ReactNode;
  readonly pullable?: boolean;
  readonly items: readonly Item[];
  readonly keyOf: (item: Item) => string;
  readonly renderItem: (item: Item, index: number) => ReactElement;
  readonly empty: ReactElement | null;
  readonly footer?: ReactElement | null;
  /** The list returns to its top when this changes. */
  readonly subject: string;
}

/** A page whose content is one long, virtualised list. */
export function ListPage<Item>(props: Props<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  const hasScrolled = useRef(false);
  // A new subject draws one screenful first, however many rows were mounted.
  const items =
    useDeferredValue(props.subject) === props.subject
      ? props.items
      : props.items.slice(0, SHORT_WINDOW.initialNumToRender);
  useEffect(() => {
    if (!hasScrolled.current) return;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [props.subject]);

  return (
    <PageFrame header={props.header} pullable={props.pullable}>
      {(scroll, lead) => (
        <FlatList
          {...scroll}
          {...SHORT_WINDOW}
          ref={list}
          testID="page-list"
          onScroll={({ nativeEvent }) => {
            hasScrolled.current = nativeEvent.contentOffset.y > 0;
          }}
          contentContainerStyle={[scroll.contentContainerStyle, styles.joined]}
          data={items}
          keyExtractor={props.keyOf}
          renderItem={({ item, index }) => props.renderItem(item, index)}
          ListHeaderComponent={lead && <View style={styles.lead}>{lead}</View>}
          ListEmptyComponent={props.empty}
          ListFooterComponent={props.footer}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  joined: { gap: 0 },
  lead: { paddingBottom: gap.m },
});
