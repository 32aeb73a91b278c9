import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';

import { Notice } from '@/core/components/notice';
import { GlyphRow } from '@/core/components/rows';
import { spoken } from '@/core/i18n/grammar';
import type { Entrance } from '@/transit/domain/models';
import { Elevator } from '@/transit/presentation/access-icons';

import { railText } from '../en';

const words = railText.entrance;

/** "Elevator entrance to Metro Center, northeast corner", from the facts. */
export function describeEntrance(
  { isElevator, corner }: Entrance,
  stationName?: string
): string {
  const kind = isElevator ? words.elevator : words.plain;
  return spoken(
    stationName ? words.to(kind, stationName) : kind,
    corner && words.corner(corner)
  );
}

interface Props {
  readonly entrance: Entrance;
  readonly onPress?: () => void;
}

export function EntranceRow({ entrance, onPress }: Props): ReactNode {
  const { name, isElevator, description } = entrance;
  return (
    <GlyphRow
      icon={isElevator ? Elevator : DoorOpen}
      tone={isElevator ? 'chosen' : 'tint'}
      title={name}
      notes={[
        isElevator || !description ? describeEntrance(entrance) : '',
        description,
      ]}
      onPress={onPress}
    />
  );
}

/** Shown where no elevator is on record, which must not read as "none". */
export function StepFreeNote({
  entrances,
}: {
  readonly entrances: readonly Entrance[];
}): ReactNode {
  if (entrances.some(({ isElevator }) => isElevator)) return null;
  return (
    <Notice tone="quiet" icon={Elevator}>
      {words.stepFree}
    </Notice>
  );
}
