import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type Role } from 'react-native';
import { radius, size, space, themedStyles } from '../theme/index.ts';
import { Icon } from './Icon.tsx';
import { keptControl } from './keptControl.tsx';
import { Row } from './Layout.tsx';
import { Select, type Option } from './Select.tsx';
import { Tappable } from './Tappable.tsx';
import { Typography } from './Typography.tsx';

const PillFace = memo(function PillFace({
  label,
  selected,
  opens,
}: {
  label: string;
  selected?: boolean;
  opens?: boolean;
}): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'muted';
  return (
    <Row
      wrap={false}
      gap={space.xs}
      style={[styles.pill, selected && styles.selected]}
    >
      <Typography variant="label" ink={ink}>
        {label}
      </Typography>
      {opens && <Icon glyph={ChevronDown} ink={ink} size={16} />}
    </Row>
  );
});

interface PillProps {
  label: string;
  selected?: boolean;
  onPress: () => void;
  role?: Extract<Role, 'radio' | 'checkbox' | 'button'>;
}

export function Pill({
  label,
  selected,
  onPress,
  role = 'radio',
}: PillProps): ReactElement {
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={onPress}
      style={useStyles().target}
    >
      <PillFace label={label} selected={selected} />
    </Tappable>
  );
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A pill that opens a list too long for pills. The value `''` is no filter, and shows the label. */
export const SelectPill = keptControl(function SelectPill(
  props: ChoiceProps<string> & { label: string },
): ReactElement {
  const chosen = props.value
    ? props.options.find(({ value }) => value === props.value)
    : undefined;
  return (
    <Select {...props}>
      <PillFace
        opens
        label={chosen?.label ?? props.label}
        selected={Boolean(chosen)}
      />
    </Select>
  );
});

/** One scrolling row of filters, which runs out to the screen's edges. */
export function PillStrip({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

export function FilterPills<Value>({
  options,
  value,
  onChange,
  children,
}: ChoiceProps<Value> & { children?: ReactNode }): ReactElement {
  return (
    <PillStrip>
      {options.map(option => (
        <Pill
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </PillStrip>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  target: { maxWidth: '100%' },
  pill: {
    minHeight: size.touch - 2 * space.xs,
    minWidth: size.touch,
    marginVertical: space.xs,
    paddingHorizontal: 14,
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.primary, backgroundColor: colours.primary },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  stripContent: { gap: space.sm, paddingHorizontal: space.gutter },
}));
