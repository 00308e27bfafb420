import type { sync as english } from '../en/sync.ts';

export const sync: typeof english = {
  held: '{{name}} 的记录在其被停用或更改角色后才送达。护士接受之后才会写入住户档案。',
};
