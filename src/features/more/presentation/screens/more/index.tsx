import Constants from 'expo-constants';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useRef } from 'react';

import { openScreen } from '@/core/components/open-screen';
import { Page } from '@/core/components/page';
import { TitleSlab } from '@/core/components/title-slab';
import { showToast } from '@/core/components/toast';
import { Words } from '@/core/components/words';
import { flow } from '@/core/theme/flow';

import { openSystemMap } from '../../../data/open-system-map';
import { moreText } from '../../en';
import { MenuCard } from '../../menu-card';
import { paths } from '../../paths';

const { menu, systemMap } = moreText;

export function MoreScreen(): ReactNode {
  const isOpening = useRef(false);

  // Android refuses a second share sheet while one is open.
  async function showSystemMap(): Promise<void> {
    if (isOpening.current) return;
    isOpening.current = true;
    await openSystemMap(systemMap.fileName).catch(() =>
      showToast(systemMap.failed)
    );
    isOpening.current = false;
  }

  return (
    <Page header={<TitleSlab title={moreText.title} />}>
      <MenuCard
        items={[
          {
            ...menu.settings,
            icon: Settings,
            onPress: () => openScreen(paths.settings),
          },
          {
            ...menu.help,
            icon: CircleQuestionMark,
            onPress: () => openScreen(paths.help),
          },
          { ...menu.systemMap, icon: Route, onPress: showSystemMap },
          { ...menu.about, icon: Info, onPress: () => openScreen(paths.about) },
        ]}
      />
      <Words look="note" tone="quiet" style={[flow.centredText, flow.padded]}>
        {moreText.version(Constants.expoConfig?.version ?? '')}
      </Words>
    </Page>
  );
}
