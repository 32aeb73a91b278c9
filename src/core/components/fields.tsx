import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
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
  const { colours, hasLargeText } = useTheme();
  const [hasFocus, setFocus] = useState(false);
  return (
    <Frost
      shape="button"
      style={[
        flow.row,
        styles.search,
        hasFocus && [styles.ring, { outlineColor: colours.on }],
      ]}
    >
      <Glyph icon={Search} tone="quiet" step="m" />
      <TextField
        role="searchbox"
        aria-label={label}
        placeholder={hasLargeText ? text.action.search : label}
        onFocus={() => setFocus(true)}
        onBlur={() => setFocus(false)}
        value={value}
        onChangeText={onChange}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[flow.fill, styles.ringless]}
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
  ring: {
    outlineStyle: 'solid',
    outlineWidth: gap.hair,
    outlineOffset: -gap.hair,
  },
  ringless: { outlineStyle: 'solid', outlineWidth: 0 },
  search: {
    minHeight: size.field,
    paddingLeft: gap.gutter,
    paddingRight: gap.xs,
  },
});
