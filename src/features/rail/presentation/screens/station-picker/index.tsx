import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';

import { CardSlice } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { SearchField } from '@/core/components/fields';
import { ListPage } from '@/core/components/list-page';
import { TitleSlab } from '@/core/components/title-slab';
import { Words } from '@/core/components/words';
import { links } from '@/transit/presentation/links';

import { searchStations } from '../../../domain/station-search';
import { railText } from '../../en';
import { useNetwork, useTableRefresh } from '../../rail-context';
import { StationRow } from './_station-row';

const { picker } = railText;

export function StationPickerScreen(): ReactNode {
  const { stations } = useNetwork();
  const [typed, setTyped] = useState('');
  const found = useMemo(
    () => searchStations(stations, typed),
    [stations, typed]
  );
  useTableRefresh();

  return (
    <ListPage
      header={
        <>
          <TitleSlab title={picker.title} parent={links.rail}>
            <Words look="note" tone="quiet">
              {picker.count(found.length)}
            </Words>
          </TitleSlab>
          <SearchField
            label={picker.search}
            value={typed}
            onChange={setTyped}
          />
        </>
      }
      subject={typed}
      items={found}
      keyOf={(station) => station.code}
      renderItem={(station, index) => (
        <CardSlice index={index} count={found.length}>
          <StationRow station={station} />
        </CardSlice>
      )}
      empty={<EmptyState icon={SearchX} {...picker.noMatch} />}
    />
  );
}
