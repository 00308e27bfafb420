import {
  mayAmend,
  reasonSchema,
  type Amendable,
} from '@santun/domain/amendments';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  FormSheet,
  Notice,
  Section,
  Sheet,
  TextField,
  Typography,
  useForm,
} from '../../components/index.ts';
import { describeFailure } from '../../i18n/i18n.ts';
import { useNow } from '../../offline/useNow.ts';
import { useCan, useMember } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { RecordHistory } from './RecordHistory.tsx';
import { useAmend, type Amending } from './useAmend.ts';

interface StrikeProps<
  Content,
  Stored extends Amendable<Content>,
> extends Amending<Content, Stored> {
  onClose: () => void;
}

function StrikeSheet<Content, Stored extends Amendable<Content>>({
  onClose,
  ...amending
}: StrikeProps<Content, Stored>): ReactElement {
  const { t } = useTranslation();
  const amend = useAmend(amending);
  const form = useForm({
    schema: reasonSchema,
    draft: { reason: '' },
    onSubmit: ({ reason }, id) => amend({ id, reason }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('amendments.strikeTitle')}
      subtitle={amending.resident.name}
      submitLabel={t('amendments.strike')}
      submitVariant="danger"
      onClose={onClose}
    >
      <Typography variant="strong" numberOfLines={3}>
        {amending.describe(amending.record)}
      </Typography>
      <TextField
        form={form}
        name="reason"
        label={t('amendments.strikeReason')}
        hint={t('amendments.strikeHint')}
        required
      />
    </FormSheet>
  );
}

interface Props<Content, Stored extends Amendable<Content>> extends StrikeProps<
  Content,
  Stored
> {
  title: string;
  /** Opens the form that corrects it. */
  onAmend: () => void;
  /** What the record says now. */
  children: ReactNode;
}

/** A note or reading in full, with its history and the ways of changing it. */
export function RecordSheet<Content, Stored extends Amendable<Content>>({
  title,
  onAmend,
  children,
  ...props
}: Props<Content, Stored>): ReactElement {
  const { kind, resident, record, describe, onClose } = props;
  const { t } = useTranslation();
  const { user, centre } = useMember();
  const now = useNow();
  const [isStriking, setIsStriking] = useState(false);
  const isChangeable =
    useCan('care.record') &&
    !record.struck &&
    record.write?.state !== 'rejected';
  if (isStriking) return <StrikeSheet {...props} />;

  const author = kind.authorOf(record);
  const isAllowed = mayAmend(
    { author: author.id, acted_at: record.acted_at },
    { id: user.id, role: centre.role },
    now,
  );
  const failure = record.write?.failure ?? record.refused?.failure;
  const steps = [
    { ...record, title: t('amendments.recorded'), by: author.full_name },
    ...record.amendments.map(amendment => ({
      ...amendment,
      title: t(`amendments.kinds.${amendment.kind}`),
      by: amendment.author_name,
      before:
        amendment.kind === 'strike' ? undefined : describe(amendment.before),
    })),
  ];
  return (
    <Sheet title={title} subtitle={resident.name} onClose={onClose}>
      {failure && (
        <Notice
          tone="danger"
          title={t(
            record.write?.failure ? 'common.rejected' : 'amendments.refused',
          )}
          text={describeFailure(failure)}
        />
      )}
      {children}
      <Section title={t('amendments.history')}>
        <RecordHistory steps={steps} />
      </Section>
      {isChangeable && isAllowed && (
        <Column gap={space.sm}>
          <Button
            variant="secondary"
            label={t('amendments.amend')}
            onPress={() => {
              onClose();
              onAmend();
            }}
          />
          <Button
            variant="danger"
            label={t('amendments.kinds.strike')}
            onPress={() => setIsStriking(true)}
          />
        </Column>
      )}
      {isChangeable && !isAllowed && (
        <Notice tone="neutral" text={t('amendments.askNurse')} />
      )}
    </Sheet>
  );
}
