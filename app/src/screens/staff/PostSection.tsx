import type { Role } from '@santun/domain/access';
import { rolesGrantedBy } from '@santun/domain/staff';
import type { ReactElement } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  DayField,
  Fact,
  optionsOf,
  Section,
  TextField,
  type FieldProps,
  type Form,
} from '../../components/index.ts';
import { useMember } from '../../redux/hooks.ts';

type PostDraft = Record<'role' | 'staff_no' | 'joined_on', string>;

/** What a person is at this centre: role, staff number and start date. */
export function PostSection<Draft extends PostDraft>({
  form,
}: {
  form: Form<Draft>;
}): ReactElement {
  const { t } = useTranslation();
  const roles = rolesGrantedBy(useMember().centre.role);
  const role = useWatch({ control: form.control }).role as Role | '';
  const field = (name: keyof PostDraft): Omit<FieldProps<Draft>, 'label'> => ({
    form,
    name: name as Path<Draft>,
  });
  return (
    <Section title={t('staff.post')}>
      <Card>
        {role && !roles.includes(role) ? (
          <Fact label={t('staff.role')} value={t(`common.roles.${role}`)} />
        ) : (
          <ChoiceField
            {...field('role')}
            label={t('staff.role')}
            hint={role && t(`staff.roleHints.${role}`)}
            required
            options={optionsOf(roles, name => t(`common.roles.${name}`))}
          />
        )}
        <TextField
          {...field('staff_no')}
          label={t('staff.number')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DayField
          {...field('joined_on')}
          label={t('staff.joinedOn')}
          hint={t('staff.joinedOnHint')}
        />
      </Card>
    </Section>
  );
}
