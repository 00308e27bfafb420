import { useNavigation } from '@react-navigation/native';
import {
  GOAL_OUTCOMES,
  goalClosingSchema,
  type CarePlan,
} from '@santun/domain/care-plans';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditCarePlanMutation } from '../../api/care-plans.ts';
import {
  Button,
  ChoiceField,
  FormSheet,
  optionsOf,
  Row,
  toast,
  useAction,
  useForm,
} from '../../components/index.ts';
import { space } from '../../theme/index.ts';

function CloseGoalSheet({
  plan,
  onClose,
}: {
  plan: CarePlan;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [editPlan] = useEditCarePlanMutation();
  const form = useForm({
    schema: goalClosingSchema,
    draft: { outcome: '' },
    onSubmit: async ({ outcome }) => {
      await editPlan({ id: plan.id, version: plan.version, outcome }).unwrap();
      toast(t('carePlans.goalClosed'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('carePlans.close')}
      subtitle={plan.goal}
      submitLabel={t('carePlans.close')}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="outcome"
        label={t('carePlans.outcome')}
        hint={t('carePlans.closeHint')}
        options={optionsOf(GOAL_OUTCOMES, outcome =>
          t(`carePlans.outcomes.${outcome}`),
        )}
        required
      />
    </FormSheet>
  );
}

/** What a nurse can do with a goal. */
export function GoalActions({ plan }: { plan: CarePlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [editPlan] = useEditCarePlanMutation();
  const [isClosing, setIsClosing] = useState(false);
  const { id, version, resident_id } = plan;
  const reopen = useAction(async () => {
    await editPlan({ id, version, outcome: null }).unwrap();
    toast(t('carePlans.goalReopened'));
  });
  if (plan.outcome)
    return (
      <Button
        compact
        variant="secondary"
        label={t('carePlans.reopen')}
        busy={reopen.isBusy}
        onPress={() => reopen.run()}
      />
    );
  return (
    <Row gap={space.sm} align="stretch">
      <Button
        compact
        grow
        variant="secondary"
        label={t('common.edit')}
        onPress={() =>
          navigation.navigate('EditGoal', { id: resident_id, planId: id })
        }
      />
      <Button
        compact
        grow
        variant="secondary"
        label={t('carePlans.close')}
        onPress={() => setIsClosing(true)}
      />
      {isClosing && (
        <CloseGoalSheet plan={plan} onClose={() => setIsClosing(false)} />
      )}
    </Row>
  );
}
