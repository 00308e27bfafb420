import { useStaffQuery } from '../../api/staff.ts';
import type { Option } from '../../components/index.ts';

interface StaffNames {
  nameOf: (userId: string | undefined) => string | undefined;
  /** The current staff, for a select. */
  options: Option[];
}

export function useStaffNames(): StaffNames {
  const staff = useStaffQuery().currentData ?? [];
  return {
    nameOf: userId =>
      staff.find(({ user_id }) => user_id === userId)?.full_name,
    options: staff
      .filter(({ active }) => active)
      .map(({ user_id, full_name }) => ({ value: user_id, label: full_name })),
  };
}
