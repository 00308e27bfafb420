import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { AdmissionScreen } from './AdmissionScreen.tsx';
import { EnquiriesScreen } from './EnquiriesScreen.tsx';
import { AddEnquiryScreen, EditEnquiryScreen } from './EnquiryFormScreen.tsx';
import { EnquiryScreen } from './EnquiryScreen.tsx';
import { EnquirySearchScreen } from './EnquirySearchScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Enquiries: { show?: 'overdue' } | undefined;
    AddEnquiry: undefined;
    EnquirySearch: undefined;
    Enquiry: { id: string };
    EditEnquiry: { id: string };
    Admission: { id: string };
  }
}

const access = 'enquiries.manage';

export const enquiries: Area = {
  routes: {
    Enquiries: { component: EnquiriesScreen, path: 'enquiries', access },
    AddEnquiry: { component: AddEnquiryScreen, path: 'enquiries/new', access },
    EnquirySearch: {
      component: EnquirySearchScreen,
      path: 'enquiries/search',
      access,
    },
    Enquiry: { component: EnquiryScreen, path: 'enquiries/:id', access },
    EditEnquiry: {
      component: EditEnquiryScreen,
      path: 'enquiries/:id/edit',
      access,
    },
    Admission: {
      component: AdmissionScreen,
      path: 'enquiries/:id/admit',
      access: 'residents.write',
    },
  },
  menu: [
    {
      group: 'centre',
      label: 'enquiries.title',
      glyph: SquareKanban,
      permission: access,
      open: () => rootNavigation.navigate('Enquiries'),
    },
  ],
  quickActions: [
    {
      label: 'enquiries.add',
      glyph: PhoneIncoming,
      permission: access,
      open: () => rootNavigation.navigate('AddEnquiry'),
    },
  ],
};
