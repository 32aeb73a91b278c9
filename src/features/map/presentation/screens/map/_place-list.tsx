import { type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';

import { RoundButton } from '@/core/components/buttons';
import { CardSlice } from '@/core/components/card';
import { DemoTag } from '@/core/components/demo-tag';
import { Frost } from '@/core/components/frost';
import type { SheetHandle } from '@/core/components/gestures/spring-sheet';
import { useGestureKit } from '@/core/components/gestures/use-gesture-kit';
import { ListPage, SHORT_WINDOW } from '@/core/components/list-page';
import { Notice } from '@/core/components/notice';
import { useTopSpace } from '@/core/components/page';
import { useTabBarSpace } from '@/core/components/tab-bar';
import { Words } from '@/core/components/words';
import { flow } from '@/core/theme/flow';
import { themedStyles, useTheme } from '@/core/theme/theme';
import { gap, radius, size } from '@/core/theme/tokens';

import { mapText } from '../../en';
import type { Layer, SheetRow } from './_layer';

function ListTitle({ layer }: { readonly layer: Layer }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[flow.row, styles.slab]}>
      <View style={[flow.fill, flow.wrap, styles.words]}>
        <Words look="subtitle" role="heading" style={flow.shrink}>
          {layer.title}
        </Words>
        <View>
          <DemoTag />
        </View>
      </View>
      <RoundButton {...layer.titleAction} />
    </View>
  );
}

const renderRow = ({ item }: { readonly item: SheetRow }): ReactElement => (
  <>{item.view}</>
);

interface Props {
  readonly layer: Layer;
  readonly sheet: Ref<SheetHandle>;
  readonly restingHeight: number;
}

/** The map's places as a list: on a sheet, or a side panel where there is room. */
export function PlaceList({ layer, sheet, restingHeight }: Props): ReactNode {
  const styles = useStyles();
  const { isWide } = useTheme();
  const topInset = useTopSpace();
  const paddingBottom = useTabBarSpace() + gap.gutter;
  const kit = useGestureKit({ wanted: !isWide });

  const title = (
    <View style={styles.title}>
      <ListTitle layer={layer} />
    </View>
  );
  const list: FlatListProps<SheetRow> = {
    ...SHORT_WINDOW,
    testID: 'place-list',
    data: layer.rows,
    renderItem: renderRow,
    showsVerticalScrollIndicator: false,
    contentContainerStyle: { paddingHorizontal: gap.gutter, paddingBottom },
  };

  if (kit && !isWide) {
    return (
      <kit.SpringSheet
        ref={sheet}
        {...{ restingHeight, topInset, title, list }}
      />
    );
  }
  return (
    <Frost
      shape="sheet"
      style={
        isWide
          ? styles.panel
          : [styles.still, { height: restingHeight + radius.sheet }]
      }
    >
      {title}
      <FlatList key={layer.rows[0]?.key} {...list} />
    </Frost>
  );
}

/** The whole screen when there is no map. */
export function ListOnly({
  layer,
  segments,
}: {
  readonly layer: Layer;
  readonly segments: ReactNode;
}): ReactNode {
  return (
    <ListPage
      header={
        <>
          {segments}
          <Notice tone="caution">{mapText.unavailable}</Notice>
          <ListTitle layer={layer} />
        </>
      }
      subject={layer.title}
      items={layer.rows}
      keyOf={(row) => row.key}
      renderItem={(row, index) => (
        <CardSlice index={index} count={layer.rows.length} ruled={false}>
          {row.view}
        </CardSlice>
      )}
      empty={null}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  slab: {
    padding: gap.xs + size.line,
    paddingLeft: gap.gutter,
    borderRadius: radius.slab,
    backgroundColor: colours.wash,
  },
  words: { columnGap: gap.s },
  title: { paddingHorizontal: gap.gutter, paddingBottom: gap.xs },
  panel: {
    position: 'absolute',
    top: gap.gutter,
    bottom: gap.gutter,
    left: gap.gutter,
    width: size.panel,
    paddingTop: gap.gutter + gap.xs,
  },
  still: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -radius.sheet,
    paddingTop: gap.l,
  },
}));
