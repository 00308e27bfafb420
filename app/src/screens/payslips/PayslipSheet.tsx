import { useIsFocused, useNavigation } from '@react-navigation/native';
import { payslipAssignmentSchema, type Payslip } from '@santun/domain/payslips';
import type { StaffMember } from '@santun/domain/staff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAssignPayslipMutation,
  useWithdrawPayslipMutation,
} from '../../api/payslips.ts';
import { useStaffQuery } from '../../api/staff.ts';
import {
  Button,
  ConfirmSheet,
  FormSheet,
  Row,
  SelectField,
  Sheet,
  useEditForm,
  type SheetProps,
} from '../../components/index.ts';
import { space } from '../../theme/index.ts';

const ownerSchema = payslipAssignmentSchema.pick(['user_id']);

function AssignmentSheet({
  payslip,
  children,
  ...sheet
}: SheetProps & { payslip: Payslip }): ReactElement {
  const { t } = useTranslation();
  const staff = useStaffQuery().currentData ?? [];
  const [assign] = useAssignPayslipMutation();
  const form = useEditForm({
    schema: ownerSchema,
    record: payslip,
    draftOf: record => ({ user_id: record?.user_id ?? '' }),
    async onSubmit({ user_id }, _id, base) {
      const { id, version } = base ?? payslip;
      await assign({ id, version, user_id }).unwrap();
      sheet.onClose();
    },
  });
  const options = staff
    .filter(({ active }) => active)
    .map(({ user_id, full_name, staff_no }) => ({
      value: user_id,
      label: staff_no ? `${full_name} (${staff_no})` : full_name,
    }));
  return (
    <FormSheet {...sheet} form={form}>
      <SelectField
        form={form}
        name="user_id"
        label={t('roster.person')}
        required
        options={options}
      />
      {children}
    </FormSheet>
  );
}

interface Props {
  payslip: Payslip;
  person?: StaffMember;
  onReplace: (userId: string) => void;
  onClose: () => void;
}

/** What the office can do with one file: look at it, say whose it is, replace it or take it away. */
export function PayslipSheet({
  payslip,
  person,
  onReplace,
  onClose,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [withdraw] = useWithdrawPayslipMutation();
  const [isAsking, setIsAsking] = useState(false);
  // The sheet steps aside while the PDF is open, and is there again afterwards.
  if (!useIsFocused()) return null;

  const { id, file_name, published_at } = payslip;
  const removal = published_at ? 'withdrawal' : 'removal';
  if (isAsking)
    return (
      <ConfirmSheet
        destructive
        title={t(`payslips.${removal}.question`)}
        text={t(`payslips.${removal}.hint`)}
        confirmLabel={t(`payslips.${removal}.action`)}
        onConfirm={() => withdraw(id).unwrap()}
        onClose={onClose}
      />
    );

  const actions = (
    <Row gap={space.sm}>
      <Button
        grow
        compact
        variant="secondary"
        label={t('payslips.open')}
        onPress={() => navigation.navigate('Payslip', { id })}
      />
      <Button
        grow
        compact
        variant="danger"
        label={t(`payslips.${removal}.action`)}
        onPress={() => setIsAsking(true)}
      />
    </Row>
  );
  if (!published_at || !person)
    return (
      <AssignmentSheet
        payslip={payslip}
        title={t('payslips.whose')}
        subtitle={file_name}
        onClose={onClose}
      >
        {actions}
      </AssignmentSheet>
    );
  return (
    <Sheet title={person.full_name} subtitle={file_name} onClose={onClose}>
      {actions}
      {person.active && (
        <Button
          label={t('payslips.replace')}
          onPress={() => onReplace(person.user_id)}
        />
      )}
    </Sheet>
  );
}
