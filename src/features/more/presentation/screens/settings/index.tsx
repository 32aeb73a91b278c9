import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Card, Ruled } from '@/core/components/card';
import { Glyph } from '@/core/components/glyph';
import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { Tappable } from '@/core/components/tappable';
import { TitleSlab } from '@/core/components/title-slab';
import { showToast } from '@/core/components/toast';
import { useConfirm } from '@/core/components/use-confirm';
import { Words } from '@/core/components/words';
import { useCore } from '@/core/core-module';
import { UPDATE_RATES } from '@/core/settings/settings';
import { flow } from '@/core/theme/flow';
import { useBus } from '@/features/bus';
import { useRail } from '@/features/rail';

import { moreText } from '../../en';
import { paths } from '../../paths';
import { RadioRow, rowStyle, SwitchRow } from './_choices';

const words = moreText.settings;

export function SettingsScreen(): ReactNode {
  const { settings } = useCore();
  const { value } = useStore(settings.store);
  const owners = [useRail(), useBus()];
  const confirm = useConfirm();

  function clear(): void {
    owners.forEach((owner) => owner.clearFavourites());
    showToast(words.cleared);
  }

  return (
    <Page
      header={
        <TitleSlab title={moreText.menu.settings.title} parent={paths.more} />
      }
    >
      <Section title={words.rate}>
        <Card role="radiogroup" aria-label={words.rate}>
          {UPDATE_RATES.map((rate, index) => (
            <Ruled key={rate} first={index === 0}>
              <RadioRow
                label={words.seconds(rate)}
                isOn={rate === value.updateRateSec}
                onPress={() => settings.set({ ...value, updateRateSec: rate })}
              />
            </Ruled>
          ))}
        </Card>
      </Section>
      <Section title={words.battery}>
        <Card>
          <SwitchRow
            label={words.autoClose}
            note={words.autoCloseNote}
            isOn={value.autoCloseEnabled}
            onPress={() =>
              settings.set({
                ...value,
                autoCloseEnabled: !value.autoCloseEnabled,
              })
            }
          />
        </Card>
      </Section>
      <Section title={words.yourData}>
        <Card>
          <Tappable
            label={words.clear}
            style={rowStyle}
            onPress={() => confirm({ ...words.confirmClear, onConfirm: clear })}
          >
            <Glyph icon={Trash} tone="danger" />
            <Words look="strong" tone="danger" style={flow.fill}>
              {words.clear}
            </Words>
          </Tappable>
        </Card>
      </Section>
    </Page>
  );
}
