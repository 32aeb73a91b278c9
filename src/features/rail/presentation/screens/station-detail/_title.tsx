import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TitleSlab } from '@/core/components/title-slab';
import { Words } from '@/core/components/words';
import { toggleFavourite, useIsFavourite } from '@/core/favourites/actions';
import { StarButton } from '@/core/favourites/star';
import { gap } from '@/core/theme/tokens';
import type { Station } from '@/transit/domain/models';
import { LineDiscs } from '@/transit/presentation/badges';
import { links } from '@/transit/presentation/links';

import { asFavourite } from '../../../data/rail-module';
import { EstimateCaption } from '../../components/train-list';
import { useRail } from '../../rail-context';
import type { Board } from '../../use-board';

interface Props {
  readonly station: Station;
  readonly board: Board;
}

export function StationTitle({ station, board }: Props): ReactNode {
  const { favourites } = useRail();
  const { code, name, shortName, lineCodes } = station;
  const star = (
    <StarButton
      name={shortName}
      isSaved={useIsFavourite(favourites, code)}
      onPress={() => toggleFavourite(favourites, asFavourite(code), shortName)}
    />
  );
  return (
    <TitleSlab title={shortName} parent={links.rail} actions={star}>
      <View style={styles.lines}>
        {name !== shortName && (
          <Words look="note" tone="quiet">
            {name}
          </Words>
        )}
        <LineDiscs codes={lineCodes} />
        <EstimateCaption board={board} />
      </View>
    </TitleSlab>
  );
}

const styles = StyleSheet.create({
  lines: { gap: gap.xs, paddingTop: gap.hair },
});
