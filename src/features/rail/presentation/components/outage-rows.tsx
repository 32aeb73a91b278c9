import type { ReactNode } from 'react';

import { useToday } from '@/core/activity/hooks';
import { Ruled } from '@/core/components/card';
import { Notice } from '@/core/components/notice';
import { GlyphRow } from '@/core/components/rows';
import { dotted } from '@/core/i18n/grammar';
import { calendarDay } from '@/core/time/clock-text';
import type { Outage, Station } from '@/transit/domain/models';
import { Elevator, Escalator } from '@/transit/presentation/access-icons';

import { isElevator, mayGoUnreported } from '../../domain/outages';
import { railText } from '../en';

const words = railText.outage;

/** The date as it is in Washington, whatever the phone's zone. */
function agencyDay(iso: string, now: number): string {
  return calendarDay(Date.parse(`${iso.slice(0, 10)}T12:00:00`), now);
}

function returnText({ estimatedReturn }: Outage, now: number): string {
  if (estimatedReturn === null) return words.noReturn;
  const say = Date.parse(estimatedReturn) < now ? words.overdue : words.returns;
  return say(agencyDay(estimatedReturn, now));
}

export function OutageRows({
  outages,
}: {
  readonly outages: readonly Outage[];
}): ReactNode {
  const now = useToday();
  return outages.map((outage, index) => (
    <Ruled key={index} first={index === 0} testID="outage">
      <GlyphRow
        tone="dangerFill"
        icon={isElevator(outage) ? Elevator : Escalator}
        title={outage.location || words.unit[outage.unitType]}
        notes={[
          dotted(
            `${words.unit[outage.unitType]} ${outage.unitName}`,
            outage.symptom
          ),
          outage.outSince ? words.since(agencyDay(outage.outSince, now)) : '',
          returnText(outage, now),
        ]}
      />
    </Ruled>
  ));
}

/** Names those of the stations on which the outage feed may be silent. */
export function CoverageNote({
  stations,
}: {
  readonly stations: readonly Station[];
}): ReactNode {
  const names = stations.filter(mayGoUnreported).map((each) => each.shortName);
  return (
    names.length > 0 && <Notice tone="quiet">{words.unreported(names)}</Notice>
  );
}
