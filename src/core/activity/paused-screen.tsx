import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, Pressable, StyleSheet } from 'react-native';

import { onAndroidBack } from '../components/android-back';
import { EmptyState } from '../components/empty-state';
import { Page } from '../components/page';
import { useCore } from '../core-module';
import { text } from '../i18n/en';

export function PausedScreen(): ReactNode {
  const { resume } = useCore().activity;
  useEffect(() => onAndroidBack(() => BackHandler.exitApp()), []);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={resume}
      style={StyleSheet.absoluteFill}
    >
      <Page centred>
        <EmptyState
          icon={BatteryMedium}
          title={text.paused.sentence}
          body={text.paused.body}
          actions={[{ label: text.paused.resume, icon: Play, onPress: resume }]}
        />
      </Page>
    </Pressable>
  );
}
