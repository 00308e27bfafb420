import type { sync as english } from '../en/sync.ts';

export const sync: typeof english = {
  held: 'Rekod oleh {{name}} tiba selepas aksesnya ditamatkan atau diubah. Rekod itu tidak masuk ke carta sehingga diterima oleh jururawat.',
};
