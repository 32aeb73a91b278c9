import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Card } from '@/core/components/card';
import { openScreen } from '@/core/components/open-screen';
import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { TitleSlab } from '@/core/components/title-slab';
import { Words } from '@/core/components/words';
import { flow } from '@/core/theme/flow';

import { moreText } from '../../en';
import { MenuCard } from '../../menu-card';
import { paths } from '../../paths';

const BADGE = 64;
const { about } = moreText;

export function AboutScreen(): ReactNode {
  return (
    <Page
      header={
        <TitleSlab title={moreText.menu.about.title} parent={paths.more} />
      }
    >
      <Card padded style={flow.row}>
        <Image
          aria-hidden
          source={require('@/assets/identity/badge.png')}
          style={styles.badge}
        />
        <View style={flow.fill}>
          <Words look="subtitle">
            {moreText.version(Constants.expoConfig?.version ?? '')}
          </Words>
          <Words look="note" tone="quiet">
            {about.tagline}
          </Words>
        </View>
      </Card>
      {about.topics.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          <Card padded>
            {paragraphs.map((paragraph) => (
              <Words key={paragraph}>{paragraph}</Words>
            ))}
          </Card>
        </Section>
      ))}
      <MenuCard
        items={[
          {
            title: about.licences,
            note: about.licencesNote,
            icon: FileText,
            onPress: () => openScreen(paths.licences),
          },
        ]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ badge: { width: BADGE, height: BADGE } });
