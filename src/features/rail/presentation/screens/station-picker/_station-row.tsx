import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { RoundGlyph } from '@/core/components/glyph';
import { openScreen } from '@/core/components/open-screen';
import { PickRow } from '@/core/components/rows';
import { Words } from '@/core/components/words';
import { saveFavourite, useIsFavourite } from '@/core/favourites/actions';
import { spoken } from '@/core/i18n/grammar';
import { flow } from '@/core/theme/flow';
import { isLineCode, type Station } from '@/transit/domain/models';
import { LineDiscs } from '@/transit/presentation/badges';
import { transitText } from '@/transit/presentation/en';
import { links } from '@/transit/presentation/links';

import { asFavourite } from '../../../data/rail-module';
import { railText } from '../../en';
import { useRail } from '../../rail-context';

/** A tap adds the station and returns; the chevron opens Station Detail. */
export const StationRow = memo(function StationRow({
  station,
}: {
  readonly station: Station;
}): ReactNode {
  const { favourites } = useRail();
  const { from } = useLocalSearchParams<{ from?: string }>();
  const { code, shortName, lineCodes } = station;
  const isSaved = useIsFavourite(favourites, code);

  function add(): void {
    if (!saveFavourite(favourites, asFavourite(code), shortName)) return;
    Keyboard.dismiss();
    router.dismissTo(links.rail);
    if (from === 'alerts') openScreen(links.alerts);
  }

  return (
    <PickRow
      testID={`station-${code}`}
      name={shortName}
      label={spoken(
        shortName,
        transitText.lines(lineCodes.filter(isLineCode)),
        isSaved && railText.picker.saved
      )}
      onPress={add}
      onDetails={() => openScreen(links.station('rail', code))}
    >
      <RoundGlyph
        icon={isSaved ? Check : Plus}
        tone={isSaved ? 'brand' : 'wash'}
      />
      <View style={[flow.fill, flow.tightStack]}>
        <Words look="heading">{shortName}</Words>
        <LineDiscs codes={lineCodes} />
      </View>
    </PickRow>
  );
});
