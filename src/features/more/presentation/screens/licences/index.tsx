import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';

import { Card, Ruled } from '@/core/components/card';
import { Glyph } from '@/core/components/glyph';
import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { Tappable } from '@/core/components/tappable';
import { TitleSlab } from '@/core/components/title-slab';
import { Words } from '@/core/components/words';
import { flow } from '@/core/theme/flow';

import { LICENCES } from '../../../data/licences';
import { moreText } from '../../en';
import { paths } from '../../paths';

function Licence({
  licence,
  terms,
  packages,
}: (typeof LICENCES)[number]): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const label = moreText.about.terms(licence);
  return (
    <Section title={licence}>
      <Card>
        <Tappable
          label={label}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={[flow.row, flow.padded]}
        >
          <Words look="strong" tone="link" style={flow.fill}>
            {label}
          </Words>
          <Glyph icon={isOpen ? ChevronUp : ChevronDown} tone="link" />
        </Tappable>
        {isOpen && (
          <Words look="note" style={flow.padded}>
            {terms}
          </Words>
        )}
        {packages.map(({ names, notice }) => (
          <Ruled key={names} accessible style={flow.padded}>
            <Words look="noteBold">{names}</Words>
            {notice !== '' && (
              <Words look="note" tone="quiet">
                {notice}
              </Words>
            )}
          </Ruled>
        ))}
      </Card>
    </Section>
  );
}

export function LicencesScreen(): ReactNode {
  return (
    <Page
      header={
        <TitleSlab title={moreText.about.licencesTitle} parent={paths.about} />
      }
    >
      {LICENCES.map((each) => (
        <Licence key={each.licence} {...each} />
      ))}
    </Page>
  );
}
