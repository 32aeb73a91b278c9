import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';

import { Notice } from '@/core/components/notice';
import { GlyphRow } from '@/core/components/rows';
import { dotted, spoken } from '@/core/i18n/grammar';
import type { Entrance } from '@/transit/domain/models';
import { Elevator } from '@/transit/presentation/access-icons';

import { railText } from '../en';

const words = railText.entrance;

/** The agency's words, or else "Elevator entrance, northeast corner". */
export function describeEntrance({
  isElevator,
  corner,
  description,
}: Entrance): string {
  const kind = isElevator ? words.elevator : words.plain;
  if (!description) return spoken(kind, corner && words.corner(corner));
  return dotted(
    isElevator && !/elevator/i.test(description) && kind,
    description
  );
}

interface Props {
  readonly entrance: Entrance;
  readonly onPress?: () => void;
}

export function EntranceRow({ entrance, onPress }: Props): ReactNode {
  const { name, isElevator } = entrance;
  return (
    <GlyphRow
      icon={isElevator ? Elevator : DoorOpen}
      tone={isElevator ? 'chosen' : 'tint'}
      title={name}
      notes={[describeEntrance(entrance)]}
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
