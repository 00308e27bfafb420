import { omit } from 'es-toolkit';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton.tsx';
import { FieldFrame, useField, type FieldProps } from './Field.tsx';
import { TextBox, type TextBoxProps } from './TextBox.tsx';

type Props<Draft extends FieldValues> = FieldProps<Draft> & TextBoxProps;

/** For a number, set `inputMode` to `numeric` or `decimal`: the schema reads the text. */
export function TextField<Draft extends FieldValues>({
  onChangeText,
  ...props
}: Props<Draft>): ReactElement {
  const { value, onChange, focusRef, enterKey, frame } = useField(props);
  return (
    <FieldFrame {...frame}>
      <TextBox
        aria-label={frame.label}
        {...enterKey}
        {...omit(props, ['form', 'name', 'label', 'hint', 'required', 'grow'])}
        ref={focusRef}
        isFaulty={Boolean(frame.error)}
        value={value}
        onChangeText={typed => {
          const text = props.wraps ? typed.replace(/\n/g, ' ') : typed;
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </FieldFrame>
  );
}

export function EmailField<Draft extends FieldValues>(
  props: Props<Draft>,
): ReactElement {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Draft extends FieldValues>(
  props: Props<Draft>,
): ReactElement {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const toggle = (
    <IconButton
      glyph={isShown ? EyeOff : Eye}
      label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isShown}
      accessory={toggle}
      {...props}
    />
  );
}
