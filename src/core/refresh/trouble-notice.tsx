import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Notice } from '../components/notice';
import { text } from '../i18n/en';
import { isTrouble, type Summary } from './reading';

export const TROUBLE_ICONS = { offline: WifiOff, unavailable: CloudOff };

interface Props {
  readonly state: Summary;
  /** What being offline means for the data below. */
  readonly offlineText?: string;
}

/** Names the cause when a fetch has failed, and draws nothing otherwise. */
export function TroubleNotice({ state, offlineText }: Props): ReactNode {
  if (!isTrouble(state)) return null;
  return (
    <Notice tone="caution" icon={TROUBLE_ICONS[state]}>
      {(state === 'offline' && offlineText) || text.trouble[state]}
    </Notice>
  );
}
