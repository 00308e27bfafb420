import { namesAnotherMonth } from '@santun/domain/payslips';
import { dotted } from '@santun/domain/text';
import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  IconButton,
  IconDisc,
  ListRow,
  StatusPill,
} from '../../components/index.ts';
import type { Tone } from '../../theme/index.ts';
import type { MonthRow, Standing } from './monthRows.ts';

const TONES: Record<Standing, Tone> = {
  unmatched: 'danger',
  ambiguous: 'danger',
  former: 'warning',
  doubled: 'danger',
  replacing: 'warning',
  ready: 'info',
  missing: 'neutral',
  published: 'success',
};

interface Props {
  row: MonthRow;
  onOpen: () => void;
  onUpload: (userId?: string) => void;
}

export function MonthRowCard({
  row: { standing, payslip, person },
  onOpen,
  onUpload,
}: Props): ReactElement {
  const { t } = useTranslation();
  // Until it is published, the file's name is what shows that the match is right.
  const fileToCheck = standing !== 'published' && payslip?.file_name;
  return (
    <Card onPress={payslip && onOpen}>
      <ListRow
        leading={
          person ? (
            <Avatar name={person.full_name} />
          ) : (
            <IconDisc glyph={FileQuestion} tone="danger" size={48} />
          )
        }
        title={
          person?.full_name ?? (payslip?.file_name || t('payslips.payslip'))
        }
        detail={person && dotted(person.staff_no, fileToCheck)}
        trailing={
          !payslip && (
            <IconButton
              filled
              glyph={Upload}
              label={t('payslips.uploadFor', { name: person?.full_name })}
              onPress={() => onUpload(person?.user_id)}
            />
          )
        }
      >
        <StatusPill
          tone={TONES[standing]}
          label={t(`payslips.standings.${standing}`)}
        />
        {payslip && namesAnotherMonth(payslip.file_name, payslip.month) && (
          <StatusPill tone="warning" label={t('payslips.anotherMonth')} />
        )}
      </ListRow>
    </Card>
  );
}
