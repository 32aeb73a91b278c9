import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactNode } from 'react';

import { Card, Ruled } from '@/core/components/card';
import { Remark } from '@/core/components/notice';
import { Section } from '@/core/components/section';
import { Shimmer } from '@/core/components/shimmer';
import { AsOf } from '@/core/refresh/as-of';
import { useReading } from '@/core/refresh/hooks';
import type { Station } from '@/transit/domain/models';

import { outagesAt } from '../../../domain/outages';
import { entrancesOf } from '../../../domain/stations';
import { EntranceRow, StepFreeNote } from '../../components/entrance-row';
import { CoverageNote, OutageRows } from '../../components/outage-rows';
import { railText } from '../../en';
import { useNetwork, useRail } from '../../rail-context';

interface Props {
  readonly station: Station;
}

export const OutageSection = memo(function OutageSection({
  station,
}: Props): ReactNode {
  const { data = [], freshness, asOf } = useReading(useRail().outages);
  const outages = outagesAt(station, data);

  function content(): ReactNode {
    if (outages.length > 0) return <OutageRows outages={outages} />;
    if (freshness === 'updating') return <Shimmer rows={1} first />;
    if (freshness === 'live')
      return <Remark first>{railText.outage.none}</Remark>;
    return (
      <Remark first icon={CloudOff}>
        {railText.outage.unavailable}
      </Remark>
    );
  }

  return (
    <Section
      title={railText.outage.section}
      aside={outages.length > 0 && <AsOf time={asOf} />}
    >
      <Card>{content()}</Card>
      <CoverageNote stations={[station]} />
    </Section>
  );
});

export const EntranceSection = memo(function EntranceSection({
  station,
}: Props): ReactNode {
  const entrances = entrancesOf(station, useNetwork().entrances);
  return (
    <Section title={railText.entrance.section}>
      <Card>
        {entrances.map((entrance, index) => (
          <Ruled key={entrance.id} first={index === 0} testID="entrance">
            <EntranceRow entrance={entrance} />
          </Ruled>
        ))}
      </Card>
      <StepFreeNote entrances={entrances} />
    </Section>
  );
});
