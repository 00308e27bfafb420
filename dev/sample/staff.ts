import type { Role } from '@santun/domain/access';
import type { StateCode } from '@santun/domain/centres';

export const SAMPLE_PASSWORD = 'santun-sample';

export interface HomePlan {
  name: string;
  state: StateCode;
  /** The manager comes first. */
  staff: [
    login: string,
    fullName: string,
    role: Role,
    yearsOfService: number,
  ][];
}

export const emailOf = (login: string): string => `${login}@santun.test`;

export const HOME_PLANS: HomePlan[] = [
  {
    name: 'Rumah Seri Kenanga',
    state: 'SGR',
    staff: [
      ['manager', 'Farid bin Hassan', 'management', 9],
      ['admin', 'Lim Mei Ling', 'admin', 6],
      ['nurse', 'Kavitha a/p Raman', 'nurse', 4],
      ['nurul', 'Nurul Huda binti Ismail', 'nurse', 7],
      ['grace', 'Grace Wong Sze Yin', 'nurse', 1],
      ['hafiz', 'Hafiz bin Rosli', 'nurse', 3],
      ['caregiver', 'Siti Aminah binti Yusof', 'caregiver', 3],
      ['devi', 'Devi a/p Subramaniam', 'caregiver', 5],
      ['jason', 'Jason Tan Wei Jie', 'caregiver', 1],
      ['rosnah', 'Rosnah binti Mat Zin', 'caregiver', 8],
      ['linda', 'Linda anak Jimbun', 'caregiver', 2],
      ['suresh', 'Suresh a/l Maniam', 'caregiver', 1],
    ],
  },
  {
    name: 'Pusat Jagaan Padi Emas',
    state: 'KDH',
    staff: [
      ['manager', 'Farid bin Hassan', 'management', 4],
      ['admin.kedah', 'Norhayati binti Saad', 'admin', 4],
      ['nurse.kedah', 'Ooi Siew Lan', 'nurse', 3],
      ['azlina', 'Azlina binti Che Mat', 'nurse', 2],
      ['prakash', 'Prakash a/l Gopal', 'nurse', 1],
      ['caregiver.kedah', 'Zainab binti Awang', 'caregiver', 4],
      ['amir', 'Amir Hakim bin Shuib', 'caregiver', 1],
      ['malini', 'Malini a/p Krishnan', 'caregiver', 2],
    ],
  },
];

/** One login for each role at each home. */
export const LOGINS = HOME_PLANS.flatMap(({ name, staff }) =>
  staff
    .filter(
      ([, , role], index) =>
        staff.findIndex(person => person[2] === role) === index,
    )
    .map(([login, , role]) => ({ centre: name, role, email: emailOf(login) })),
);
