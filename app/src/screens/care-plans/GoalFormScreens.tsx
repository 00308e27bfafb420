import { useNavigation } from '@react-navigation/native';
import { carePlanSchema, type CarePlan } from '@santun/domain/care-plans';
import type { Resident } from '@santun/domain/residents';
import { addDays } from '@santun/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddCarePlanMutation,
  useEditCarePlanMutation,
} from '../../api/care-plans.ts';
import {
  Card,
  DayField,
  FormScreen,
  Loaded,
  Section,
  TextField,
  toast,
  useEditForm,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useToday } from '../../offline/useNow.ts';
import { recordIn } from '../amendments/recordIn.ts';
import { ForResident } from '../residents/ForResident.tsx';
import { taskDraftOf, TaskFields, type GoalDraft } from './TaskFields.tsx';
import { useCarePlans } from './useCarePlans.ts';

const USUAL_REVIEW_DAYS = 30;

function GoalForm({
  resident,
  plan,
}: {
  resident: Resident;
  plan?: CarePlan;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [addPlan] = useAddCarePlanMutation();
  const [editPlan] = useEditCarePlanMutation();
  const form = useEditForm({
    schema: carePlanSchema,
    record: plan,
    draftOf: (stored): GoalDraft => ({
      goal: stored?.goal ?? '',
      review_date: stored?.review_date ?? addDays(today, USUAL_REVIEW_DAYS),
      tasks: stored?.tasks.map(taskDraftOf) ?? [taskDraftOf({})],
    }),
    onSubmit: async (fields, id, base) => {
      await (
        base
          ? editPlan({ ...fields, id: base.id, version: base.version })
          : addPlan({ ...fields, id, residentId: resident.id })
      ).unwrap();
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t(plan ? 'carePlans.edit' : 'carePlans.add')}
      subtitle={resident.name}
    >
      <Card>
        <TextField
          form={form}
          name="goal"
          label={t('carePlans.goal')}
          placeholder={t('carePlans.goalPrompt')}
          required
          multiline
        />
        <DayField
          form={form}
          name="review_date"
          label={t('carePlans.reviewDate')}
          required
        />
      </Card>
      <Section title={t('carePlans.tasks')}>
        <TaskFields form={form} />
      </Section>
    </FormScreen>
  );
}

export function AddGoalScreen({ route }: RouteProps<'AddGoal'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ForResident title={t('carePlans.add')} residentId={route.params.id}>
      {resident => <GoalForm resident={resident} />}
    </ForResident>
  );
}

export function EditGoalScreen({
  route,
}: RouteProps<'EditGoal'>): ReactElement {
  const { id, planId } = route.params;
  const title = useTranslation().t('carePlans.edit');
  return (
    <Loaded reading={recordIn(useCarePlans(id), planId)} screenTitle={title}>
      {plan => (
        <ForResident title={title} residentId={id}>
          {resident => <GoalForm resident={resident} plan={plan} />}
        </ForResident>
      )}
    </Loaded>
  );
}
