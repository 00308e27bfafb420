import {
  ACTIONS,
  CIRCUMSTANCES,
  type IncidentKind,
} from '@santun/domain/incidents';
import { intersection } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  FieldFrame,
  Icon,
  IconDisc,
  Row,
  Tappable,
  Typography,
  useField,
  type Form,
} from '../../../components/index.ts';
import { radius, space, themedStyles } from '../../../theme/index.ts';
import { KIND_GLYPHS } from '../wording.ts';
import type { Draft } from './draft.ts';

export function KindField({
  form,
  kinds,
}: {
  form: Form<Draft>;
  kinds: readonly IncidentKind[];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange, frame } = useField({
    form,
    name: 'kind',
    label: t('incidents.fields.kind'),
    required: true,
  });

  function choose(kind: IncidentKind): void {
    const { circumstances, actions } = form.getValues();
    form.setValue(
      'circumstances',
      intersection(circumstances, CIRCUMSTANCES[kind]),
    );
    form.setValue('actions', intersection(actions, ACTIONS[kind]));
    onChange(kind);
  }
  return (
    <FieldFrame {...frame}>
      <Row wrap align="stretch" role="radiogroup" aria-label={frame.label}>
        {kinds.map(kind => (
          <Tappable
            key={kind}
            role="radio"
            aria-checked={kind === value}
            onPress={() => choose(kind)}
            style={[styles.tile, kind === value && styles.chosen]}
          >
            <Row spread align="flex-start">
              <IconDisc glyph={KIND_GLYPHS[kind]} size={36} />
              <Icon
                glyph={kind === value ? CircleCheck : Circle}
                ink={kind === value ? 'primary' : 'muted'}
              />
            </Row>
            <Column gap={0}>
              <Typography variant="strong">
                {t(`incidents.kinds.${kind}`)}
              </Typography>
              <Typography
                variant="small"
                ink={kind === value ? 'primary' : 'muted'}
              >
                {t(`incidents.kindHints.${kind}`)}
              </Typography>
            </Column>
          </Tappable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colours, hasLargeText }) => ({
  tile: {
    flexBasis: hasLargeText ? '100%' : '40%',
    flexGrow: 1,
    gap: space.sm,
    padding: space.gap,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  chosen: {
    padding: space.gap - 1,
    borderWidth: 2,
    borderColor: colours.primary,
  },
}));
