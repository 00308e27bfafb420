import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { radius, themedStyles } from '../theme/index.ts';
import { Button } from './Button.tsx';
import { Sheet } from './Sheet.tsx';
import { Tappable } from './Tappable.tsx';

export interface Option<Value = string> {
  value: Value;
  label: string;
}

export function optionsOf<Value>(
  values: readonly Value[],
  labelOf: (value: Value) => string = String,
): Option<Value>[] {
  return values.map(value => ({ value, label: labelOf(value) }));
}

interface Props {
  label: string;
  options: readonly Option[];
  value: string;
  onChange: (value: string) => void;
  /** What is drawn while the list is closed. */
  children: ReactNode;
}

/** The platform's own picker, behind a face of ours. */
export function Select({
  label,
  options,
  value,
  onChange,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isActive, setIsActive] = useState(false);
  const [activate, deactivate] = [
    () => setIsActive(true),
    () => setIsActive(false),
  ];
  const picker = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (chosen: string) => onChange(chosen),
    children: options.map(option => (
      <Picker.Item key={option.value} {...option} />
    )),
  };

  if (Platform.OS !== 'ios') {
    return (
      <View>
        <View aria-hidden>{children}</View>
        {isActive && <View style={[StyleSheet.absoluteFill, styles.focused]} />}
        <Picker
          {...picker}
          prompt={label}
          onFocus={activate}
          onBlur={deactivate}
          style={styles.overlay}
        />
      </View>
    );
  }
  // iOS draws its picker as a tall wheel, so it gets a sheet.
  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={options.find(option => option.value === value)?.label}
        onPress={activate}
      >
        {children}
      </Tappable>
      {isActive && (
        <Sheet title={label} onClose={deactivate}>
          <Picker {...picker} itemStyle={styles.wheelItem} />
          <Button label={t('common.done')} onPress={deactivate} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
    cursor: 'pointer',
  },
  focused: {
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colours.ink,
  },
  wheelItem: { color: colours.ink },
}));
