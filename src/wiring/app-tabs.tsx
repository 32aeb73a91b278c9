import { Redirect } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import BusFront from 'lucide-react-native/icons/bus-front';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { type Tab, TabBar } from '@/core/components/tab-bar';
import { useCore } from '@/core/core-module';
import { alertsText } from '@/features/alerts/presentation/en';
import { busText } from '@/features/bus/presentation/en';
import { mapText } from '@/features/map/presentation/en';
import { moreText } from '@/features/more/presentation/en';
import { railText } from '@/features/rail/presentation/en';

const TABS = [
  { name: 'rail', label: railText.title, icon: TrainFront },
  { name: 'bus', label: busText.title, icon: BusFront },
  { name: 'alerts', label: alertsText.title, icon: TriangleAlert },
  { name: 'maps', label: mapText.title, icon: MapIcon },
  { name: 'more', label: moreText.title, icon: Ellipsis },
] as const satisfies readonly Tab[];

const drawTabBar = ({ state, navigation }: BottomTabBarProps): ReactNode => (
  <TabBar tabs={TABS} state={state} navigation={navigation} />
);

export function AppTabs(): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={drawTabBar}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

/** A launch opens on the last tab used, and a fresh install on the first. */
export function ToLastTab(): ReactNode {
  const { lastTab } = useCore();
  const { name } = TABS.find((tab) => tab.name === lastTab.get()) ?? TABS[0];
  return <Redirect href={`/${name}`} />;
}
