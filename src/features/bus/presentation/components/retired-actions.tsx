import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WideButton } from '@/core/components/buttons';
import { openScreen } from '@/core/components/open-screen';
import { Words } from '@/core/components/words';
import { dropFavourite } from '@/core/favourites/actions';
import { text } from '@/core/i18n/en';
import { gap } from '@/core/theme/tokens';
import { links } from '@/transit/presentation/links';

import type { FavouriteStop } from '../../domain/saved-stop';
import { useBus } from '../bus-context';
import { busText } from '../en';

/** The two ways on from a saved stop that the agency has retired. */
export function RetiredActions({
  stop,
}: {
  readonly stop: FavouriteStop;
}): ReactNode {
  const { favourites } = useBus();
  return (
    <View style={styles.actions}>
      <Words look="note" tone="quiet">
        {busText.retired.body}
      </Words>
      <WideButton
        fill="brand"
        icon={LocateFixed}
        label={busText.retired.findNear}
        onPress={() => openScreen(links.stopsNearSaved(stop.stopId))}
      />
      <WideButton
        fill="wash"
        icon={Trash}
        label={text.favourites.remove}
        onPress={() => dropFavourite(favourites, stop, stop.name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: gap.s, marginTop: -gap.s, paddingBottom: gap.s },
});
