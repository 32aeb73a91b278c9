import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { WideButton } from '@/core/components/buttons';
import { Card } from '@/core/components/card';
import { TextField } from '@/core/components/fields';
import { openScreen } from '@/core/components/open-screen';
import { Words } from '@/core/components/words';
import { themedStyles } from '@/core/theme/theme';
import { gap, radius } from '@/core/theme/tokens';
import { links } from '@/transit/presentation/links';

import { LONGEST_NICKNAME, tidyNickname } from '../../../domain/saved-stop';
import { useBus } from '../../bus-context';
import { busText } from '../../en';

const { detail } = busText;

interface FormProps {
  readonly stopId: string;
  readonly onDone: () => void;
}

/** Stores each keystroke, so that no way of leaving loses the name. */
function NicknameForm({ stopId, onDone }: FormProps): ReactNode {
  const styles = useStyles();
  const { choices } = useBus();
  const [typed, setTyped] = useState(choices.of(stopId).nickname);
  return (
    <Card padded>
      <Words look="control">{detail.nickname}</Words>
      <TextField
        autoFocus
        aria-label={detail.nickname}
        placeholder={detail.nicknameExample}
        maxLength={LONGEST_NICKNAME}
        enterKeyHint="done"
        value={typed}
        onChangeText={(next) => {
          setTyped(next);
          choices.change(stopId, { nickname: tidyNickname(next) });
        }}
        onSubmitEditing={onDone}
        style={styles.field}
      />
      <Words look="note" tone="quiet">
        {detail.nicknameHelp(LONGEST_NICKNAME)}
      </Words>
      <WideButton
        fill="brand"
        icon={Check}
        label={detail.done}
        onPress={onDone}
      />
    </Card>
  );
}

interface Props {
  readonly stopId: string;
  readonly canRename: boolean;
}

export function StopActions({ stopId, canRename }: Props): ReactNode {
  const styles = useStyles();
  const [isRenaming, setRenaming] = useState(false);
  if (isRenaming)
    return <NicknameForm stopId={stopId} onDone={() => setRenaming(false)} />;
  return (
    <View style={styles.buttons}>
      {canRename && (
        <WideButton
          compact
          icon={Pencil}
          label={detail.rename}
          onPress={() => setRenaming(true)}
        />
      )}
      <WideButton
        compact
        icon={MapPin}
        label={detail.showOnMap}
        onPress={() => openScreen(links.stopOnMap(stopId))}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.s },
  field: {
    paddingHorizontal: gap.m,
    borderRadius: radius.chip,
    backgroundColor: colours.wash,
  },
}));
