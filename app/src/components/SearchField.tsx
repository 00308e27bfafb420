import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  radius,
  size,
  space,
  textStyles,
  themedStyles,
  useInk,
  useTextSize,
} from '../theme/index.ts';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { keptControl } from './keptControl.tsx';
import { Row } from './Layout.tsx';

export const SearchField = keptControl(function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const textSize = useTextSize('input');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row gap={space.sm} style={[styles.box, isFocused && styles.focused]}>
      <Icon glyph={Search} ink="muted" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useInk('muted')}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...textSize}
        style={[styles.input, textSize.style]}
      />
      {value !== '' && (
        <IconButton
          glyph={X}
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  box: {
    paddingLeft: space.card,
    borderRadius: radius.field,
    backgroundColor: colours.fill,
  },
  focused: {
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colours.primary,
  },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    color: colours.ink,
  },
}));
