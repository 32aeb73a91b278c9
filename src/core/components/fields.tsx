import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { text } from '../i18n/en';
import { flow } from '../theme/flow';
import { useTheme } from '../theme/theme';
import { gap, size } from '../theme/tokens';
import { Frost } from './frost';
import { Glyph } from './glyph';
import { Tappable } from './tappable';
import { useLooks } from './words';

const LONGEST_SEARCH = 80;

export function TextField({ style, ...rest }: TextInputProps): ReactNode {
  const { colours, scheme } = useTheme();
  return (
    <TextInput
      {...rest}
      allowFontScaling={false}
      keyboardAppearance={scheme}
      placeholderTextColor={colours.quiet}
      style={[useLooks().body, styles.input, { color: colours.text }, style]}
    />
  );
}

interface Props {
  readonly label: string;
  readonly value: string;
  readonly onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactNode {
  return (
    <Frost shape="button" style={[flow.row, styles.search]}>
      <Glyph icon={Search} tone="quiet" step="m" />
      <TextField
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={flow.fill}
      />
      {value !== '' && (
        <Tappable
          label={text.action.clearSearch}
          onPress={() => onChange('')}
          style={flow.target}
        >
          <Glyph icon={X} tone="quiet" />
        </Tappable>
      )}
    </Frost>
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: size.touch },
  search: {
    minHeight: size.field,
    paddingLeft: gap.gutter,
    paddingRight: gap.xs,
  },
});
