import { useActionSheet } from '@expo/react-native-action-sheet';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { text } from '../i18n/en';
import { useTheme } from '../theme/theme';
import { gap, radius, size } from '../theme/tokens';
import { useLooks } from './words';

interface Question {
  readonly title: string;
  readonly message?: string;
  readonly action: string;
  readonly onConfirm: () => void;
}

/** Asks before something is deleted, in the platform's action sheet. */
export function useConfirm(): (question: Question) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { colours, scheme } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const looks = useLooks();

  return ({ title, message, action, onConfirm }) =>
    showActionSheetWithOptions(
      {
        title,
        message,
        options: [action, text.action.cancel],
        destructiveButtonIndex: 0,
        cancelButtonIndex: 1,
        userInterfaceStyle: scheme,
        // As a modal it takes Android's back button and screen reader focus.
        useModal: Platform.OS === 'android',
        showSeparators: true,
        destructiveColor: colours.danger,
        titleTextStyle: { ...looks.heading, color: colours.text },
        messageTextStyle: { ...looks.body, color: colours.quiet },
        textStyle: { ...looks.strong, color: colours.text },
        separatorStyle: { backgroundColor: colours.wash },
        containerStyle: {
          alignSelf: 'center',
          width: '100%',
          maxWidth: size.column,
          paddingHorizontal: gap.s,
          paddingBottom: bottom + gap.s,
          borderTopLeftRadius: radius.sheet,
          borderTopRightRadius: radius.sheet,
          backgroundColor: colours.card,
        },
      },
      (chosen) => {
        if (chosen === 0) onConfirm();
      }
    );
}
