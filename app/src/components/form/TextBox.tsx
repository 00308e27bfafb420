import {
  use,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { SheetTextInput } from '../../device/SheetTextInput';
import { noteUse } from '../../redux/idleLock.ts';
import {
  radius,
  size,
  space,
  textStyles,
  themedStyles,
  useInk,
  useTextSize,
} from '../../theme/index.ts';
import { InSheetContext } from '../Sheet.tsx';
import { Typography } from '../Typography.tsx';

/** For a multiline input. A phone's grows with its text unasked. */
export const growsWithText = Platform.select<object>({
  web: { fieldSizing: 'content' },
});

/** The outline that every kind of input shares. */
export function InputFrame({
  isFaulty,
  isFocused,
  children,
}: {
  isFaulty?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isFaulty && styles.faulty,
      ]}
    >
      {children}
    </View>
  );
}

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isFaulty?: boolean;
  /** Shown after the value, such as mmHg. */
  unit?: string;
  /** A button at the end of the box. */
  accessory?: ReactNode;
  /** One line of text that may be long: the box grows to show it all. */
  wraps?: boolean;
}

export function TextBox({
  isFaulty,
  unit,
  accessory,
  wraps,
  onFocus,
  onBlur,
  style,
  ...input
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const textSize = useTextSize('input');
  const [isFocused, setIsFocused] = useState(false);
  const Control = (
    use(InSheetContext) ? SheetTextInput : TextInput
  ) as typeof TextInput;
  return (
    <InputFrame isFaulty={isFaulty} isFocused={isFocused}>
      <Control
        autoComplete="off"
        placeholderTextColor={useInk('muted')}
        onChange={noteUse}
        multiline={wraps}
        {...textSize}
        {...input}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          textSize.style,
          wraps && styles.wrapping,
          input.multiline && styles.multiline,
          Boolean(unit ?? accessory) && styles.beforeAccessory,
          style,
        ]}
      />
      {unit ? (
        <Typography variant="caption" ink="muted" style={styles.unit}>
          {unit}
        </Typography>
      ) : null}
      {accessory}
    </InputFrame>
  );
}

const useStyles = themedStyles(({ colours, tones }) => ({
  frame: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  focused: {
    borderColor: colours.primary,
    boxShadow: `0 0 0 3px ${colours.tint}`,
  },
  faulty: { borderColor: tones.danger.text },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: space.gap,
    color: colours.ink,
  },
  wrapping: { ...growsWithText, alignSelf: 'center' },
  multiline: { ...growsWithText, minHeight: 96, textAlignVertical: 'top' },
  beforeAccessory: { paddingRight: 0 },
  unit: { flexShrink: 0, paddingHorizontal: space.gap },
}));
