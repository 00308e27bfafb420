import type { Area } from '../../navigation/routes.ts';
import { AddGoalScreen, EditGoalScreen } from './GoalFormScreens.tsx';
import { KeepOpenGoals } from './useCarePlans.ts';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    AddGoal: { id: string };
    EditGoal: { id: string; planId: string };
  }
}

export const carePlans: Area = {
  routes: {
    AddGoal: {
      component: AddGoalScreen,
      path: 'residents/:id/goals/new',
      access: 'carePlans.write',
    },
    EditGoal: {
      component: EditGoalScreen,
      path: 'residents/:id/goals/:planId/edit',
      access: 'carePlans.write',
    },
  },
  Background: KeepOpenGoals,
};
