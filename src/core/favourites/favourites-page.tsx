import Database from 'lucide-react-native/icons/database';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
} from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '../components/empty-state';
import { useGestureKit } from '../components/gestures/use-gesture-kit';
import { Notice } from '../components/notice';
import { Page, PageFrame } from '../components/page';
import { useCore } from '../core-module';
import { text } from '../i18n/en';
import { flow } from '../theme/flow';
import { motion } from '../theme/tokens';
import type { Favourites } from './favourites';
import type { ListProbe } from './use-cards-in-view';

/** The cards of the first frame. The rest follow once these are drawn. */
const FIRST_CARDS = 2;
const LONG_LIST = 7;

interface Props<Item> {
  readonly favourites: Favourites<Item>;
  readonly header: ReactNode;
  readonly empty: ReactNode;
  readonly renderCard: (item: Item) => ReactNode;
  readonly probe?: ListProbe;
}

/** A tab's home: its cards, with drag to reorder and pull to refresh. */
export function FavouritesPage<Item>({
  favourites,
  header,
  empty,
  renderCard,
  probe,
}: Props<Item>): ReactNode {
  const { idOf, move } = favourites;
  const { load } = useCore();
  const { status, value: items } = useStore(favourites.store);
  const isSettled = useDeferredValue(true, false);
  const kit = useGestureKit({ wanted: isSettled && items.length > 1 });
  const problem =
    status === 'unreadable' || status === 'newer' ? text.storage[status] : null;

  const isLong = items.length > LONG_LIST;
  const renderItem = useCallback(
    (item: Item) => (
      <View
        key={idOf(item)}
        style={isLong && flow.lazy}
        onLayout={({ nativeEvent }) =>
          probe?.onCardHeight(idOf(item), nativeEvent.layout.height)
        }
      >
        {renderCard(item)}
      </View>
    ),
    [idOf, isLong, probe, renderCard]
  );

  // A new scroller starts at its top, and sends no event to say so.
  const isEmpty = items.length === 0;
  useEffect(() => probe?.onScroll(0), [probe, isEmpty, kit]);

  if (isEmpty) {
    const retry = {
      label: text.action.tryAgain,
      icon: RefreshCw,
      onPress: load,
    };
    return (
      <Page header={header}>
        {problem ? (
          <EmptyState icon={Database} {...problem} actions={[retry]} />
        ) : (
          empty
        )}
      </Page>
    );
  }

  return (
    <PageFrame header={header} pullable>
      {(frame, lead) => {
        const scroll: ScrollViewProps = {
          ...frame,
          testID: 'card-list',
          scrollEventThrottle: motion.frameMs,
          onScroll: ({ nativeEvent }) =>
            probe?.onScroll(nativeEvent.contentOffset.y),
        };
        const top = (
          <>
            {lead}
            {problem && (
              <Notice tone="caution" icon={Database}>
                {`${problem.title}. ${problem.body}`}
              </Notice>
            )}
          </>
        );
        return kit ? (
          <kit.SortableScroll
            {...{ scroll, top, items, idOf, renderItem }}
            onMove={move}
          />
        ) : (
          <ScrollView {...scroll}>
            {top}
            {items
              .slice(0, isSettled ? undefined : FIRST_CARDS)
              .map(renderItem)}
          </ScrollView>
        );
      }}
    </PageFrame>
  );
}
