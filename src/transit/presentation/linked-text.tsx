import { openBrowserAsync } from 'expo-web-browser';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { showToast } from '@/core/components/toast';
import { Words } from '@/core/components/words';

import { splitLinks } from '../domain/incidents';
import { transitText } from './en';

function openLink(url: string): void {
  openBrowserAsync(url).catch(() => showToast(transitText.incident.linkFailed));
}

type Props = ComponentProps<typeof Words> & { readonly children: string };

/** Plain text in which https addresses, and nothing else, can be opened. */
export function LinkedText({ children, ...words }: Props): ReactNode {
  return (
    <Words {...words}>
      {splitLinks(children).map(({ text, isLink }, index) =>
        isLink ? (
          <Words
            key={index}
            role="link"
            look={words.look}
            tone="link"
            style={styles.link}
            onPress={() => openLink(text)}
          >
            {text}
          </Words>
        ) : (
          text
        )
      )}
    </Words>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
