import IdCard from 'lucide-react-native/icons/id-card';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { AddStaffScreen } from './AddStaffScreen.tsx';
import { EditStaffScreen } from './EditStaffScreen.tsx';
import { StaffMemberScreen } from './StaffMemberScreen.tsx';
import { StaffScreen } from './StaffScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    /** `id` is the person open beside the list, on a wide screen. */
    Staff: { id?: string } | undefined;
    AddStaff: undefined;
    StaffMember: { id: string };
    EditStaff: { id: string };
  }
}

const access = 'staff.manage';

export const staff: Area = {
  routes: {
    Staff: { component: StaffScreen, path: 'staff', access },
    AddStaff: { component: AddStaffScreen, path: 'staff/new', access },
    StaffMember: { component: StaffMemberScreen, path: 'staff/:id', access },
    EditStaff: { component: EditStaffScreen, path: 'staff/:id/edit', access },
  },
  menu: [
    {
      group: 'centre',
      label: 'staff.title',
      glyph: IdCard,
      permission: access,
      open: () => rootNavigation.navigate('Staff'),
    },
  ],
};
