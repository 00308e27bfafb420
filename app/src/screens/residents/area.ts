import UserPlus from 'lucide-react-native/icons/user-plus';
import { KeepResidents } from '../../api/residentPhotos.ts';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import {
  AddResidentScreen,
  EditResidentScreen,
} from './ResidentFormScreen.tsx';
import { ResidentScreen, type ResidentTab } from './ResidentScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    AddResident: undefined;
    Resident: { id: string; tab?: ResidentTab };
    EditResident: { id: string };
  }
}

export const residents: Area = {
  routes: {
    AddResident: {
      component: AddResidentScreen,
      path: 'residents/new',
      access: 'residents.write',
    },
    Resident: {
      component: ResidentScreen,
      path: 'residents/:id',
      access: 'residents.read',
    },
    EditResident: {
      component: EditResidentScreen,
      path: 'residents/:id/edit',
      access: 'residents.write',
    },
  },
  quickActions: [
    {
      label: 'residents.add',
      glyph: UserPlus,
      permission: 'residents.write',
      open: () => rootNavigation.navigate('AddResident'),
    },
  ],
  Background: KeepResidents,
};
