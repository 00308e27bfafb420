import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  Column,
  FieldFrame,
  InputFrame,
  Row,
  TightText,
  Typography,
  useField,
  type FieldProps,
} from '../../components/index.ts';
import { space, textStyles } from '../../theme/index.ts';

/** One unseen input lies over the boxes, so paste, autofill and Backspace all work as usual. */
export function CodeField<Draft extends FieldValues>({
  length,
  isSecret,
  ...props
}: FieldProps<Draft> & { length: number; isSecret?: boolean }): ReactElement {
  const { value, onChange, focusRef, frame } = useField(props);
  const [isFocused, setIsFocused] = useState(false);
  const cursor = Math.min(value.length, length - 1);

  function take(typed: string): void {
    const all = typed.replace(/\D/g, '');
    // What does not fit starts the code afresh, as when one is pasted after a wrong one.
    const digits = (all.length > length ? all.replace(value, '') : all).slice(
      0,
      length,
    );
    onChange(digits);
    if (digits.length === length && digits !== value) props.form.submit();
  }

  return (
    <FieldFrame {...frame}>
      <View>
        <TightText>
          <Row aria-hidden gap={space.sm}>
            {range(length).map(index => (
              <Column key={index} grow>
                <InputFrame
                  isFaulty={Boolean(frame.error)}
                  isFocused={isFocused && index === cursor}
                >
                  <Typography variant="figure" centred style={styles.digit}>
                    {isSecret && value[index] ? '•' : value[index]}
                  </Typography>
                </InputFrame>
              </Column>
            ))}
          </Row>
        </TightText>
        <TextInput
          ref={focusRef}
          aria-label={frame.label}
          value={value}
          onChangeText={take}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          secureTextEntry={isSecret}
          autoComplete={isSecret ? 'off' : 'one-time-code'}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  digit: { flex: 1 },
  // iOS sends no touches to a view that is wholly transparent.
  input: { ...textStyles.input, opacity: 0.02, color: 'transparent' },
});
