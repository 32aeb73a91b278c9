import { useLocalSearchParams } from 'expo-router';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BusFront from 'lucide-react-native/icons/bus-front';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import type { Icon } from '@/core/components/glyph';
import { openScreen } from '@/core/components/open-screen';
import { Page } from '@/core/components/page';
import { TitleSlab } from '@/core/components/title-slab';
import { Words } from '@/core/components/words';

import { moreText } from '../../en';
import { HELP_KEYS, type HelpKey, helpTopics } from '../../help/en';
import { PICTURES } from '../../help/pictures';
import { MenuCard } from '../../menu-card';
import { paths } from '../../paths';

const ICONS: Readonly<Record<HelpKey, Icon>> = {
  rail: TrainFront,
  bus: BusFront,
  alerts: TriangleAlert,
  maps: MapIcon,
  more: Ellipsis,
  offline: WifiOff,
  'auto-close': BatteryMedium,
};

export function HelpScreen(): ReactNode {
  return (
    <Page
      header={
        <TitleSlab title={moreText.menu.help.title} parent={paths.more} />
      }
    >
      <MenuCard
        items={HELP_KEYS.map((key) => ({
          ...helpTopics[key],
          icon: ICONS[key],
          onPress: () => openScreen(`${paths.help}/${key}`),
        }))}
      />
    </Page>
  );
}

export function HelpTopicScreen(): ReactNode {
  const { topic } = useLocalSearchParams<{ topic: string }>();
  const key = HELP_KEYS.find((each) => each === topic);
  if (!key) return <HelpScreen />;
  const { title, note, parts } = helpTopics[key];

  return (
    <Page
      header={
        <TitleSlab title={title} parent={paths.help}>
          <Words look="note" tone="quiet">
            {note}
          </Words>
        </TitleSlab>
      }
    >
      {parts.map(({ heading, picture, body }) => (
        <Card key={heading} padded>
          <Words look="heading" role="heading" aria-level={2}>
            {heading}
          </Words>
          {picture && PICTURES[picture]}
          <Words tone="quiet">{body}</Words>
        </Card>
      ))}
    </Page>
  );
}
