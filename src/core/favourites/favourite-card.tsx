import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactNode, use } from 'react';
import {
  type AccessibilityActionEvent,
  AccessibilityInfo,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

import { Card } from '../components/card';
import { DragHandleContext } from '../components/gestures/drag-handle';
import { Glyph, type Icon, RoundGlyph } from '../components/glyph';
import { Tappable } from '../components/tappable';
import { useConfirm } from '../components/use-confirm';
import { text } from '../i18n/en';
import { flow } from '../theme/flow';
import { useTheme } from '../theme/theme';
import { gap, size } from '../theme/tokens';
import { dropFavourite } from './actions';
import type { Favourites } from './favourites';

const ACTIONS = [
  { name: 'moveUp', label: text.favourites.moveUp },
  { name: 'moveDown', label: text.favourites.moveDown },
  { name: 'remove', label: text.favourites.remove },
];
const KEY_ACTIONS: Readonly<Record<string, string>> = {
  ArrowUp: 'moveUp',
  ArrowDown: 'moveDown',
  Delete: 'remove',
};

interface Props<Item> {
  readonly favourites: Favourites<Item>;
  readonly item: Item;
  readonly name: string;
  /** What a screen reader says of the heading. */
  readonly label: string;
  readonly icon: Icon;
  readonly heading: ReactNode;
  readonly onOpen: () => void;
  readonly children: ReactNode;
}

/** A tap opens it, a long press asks to remove it, and its handle drags. */
export function FavouriteCard<Item>(props: Props<Item>): ReactNode {
  const { favourites, item, name, onOpen } = props;
  const asDragHandle = use(DragHandleContext);
  const { isCramped } = useTheme();
  const confirm = useConfirm();
  const id = favourites.idOf(item);

  const askToRemove = (): void =>
    confirm({
      title: text.favourites.confirmRemove(name),
      action: text.favourites.remove,
      onConfirm: () => dropFavourite(favourites, item, name),
    });

  function act(action: string): void {
    if (action === 'remove') return askToRemove();
    const ids = favourites.get().map(favourites.idOf);
    const to = ids.indexOf(id) + (action === 'moveUp' ? -1 : 1);
    if (to < 0 || to >= ids.length) return;
    favourites.move(id, to);
    AccessibilityInfo.announceForAccessibility(
      text.favourites.moved(to + 1, ids.length)
    );
  }

  const withoutGestures = {
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      act(nativeEvent.actionName),
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      const action = KEY_ACTIONS[event.nativeEvent.key];
      if (action === undefined) return;
      event.preventDefault();
      act(action);
    },
  };

  return (
    <Tappable testID={`card-${id}`} onPress={onOpen} onLongPress={askToRemove}>
      <Card style={styles.card}>
        <View style={styles.top}>
          <Tappable
            {...withoutGestures}
            label={props.label}
            onPress={onOpen}
            onLongPress={askToRemove}
            style={[flow.row, styles.heading]}
          >
            {!isCramped && <RoundGlyph icon={props.icon} tone="tint" />}
            <View style={flow.fill}>{props.heading}</View>
          </Tappable>
          {asDragHandle(
            // A control of its own, so that holding it is no long press on the card.
            <Pressable
              {...withoutGestures}
              role="button"

              aria-label={text.favourites.reorder(name)}
              accessibilityHint={text.favourites.reorderHint}

              style={flow.target}
            >
              <Glyph icon={GripVertical} tone="quiet" />
            </Pressable>
          )}
        </View>
        {props.children}
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: gap.s - gap.hair },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: -gap.m },
  heading: { flex: 1, minHeight: size.touch, paddingVertical: gap.m },
});
