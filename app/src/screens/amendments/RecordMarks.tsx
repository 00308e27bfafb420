import type { KeptRecord } from '@santun/domain/amendments';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';
import { StatusPill, SyncMark } from '../../components/index.ts';
import type { Local } from './withQueued.ts';

export const struckStyle: TextStyle = { textDecorationLine: 'line-through' };

/** Pills that say whether a record was changed, and whether the server has it. */
export function RecordMarks({
  record: { struck, version, write, refused },
}: {
  record: Local<KeptRecord<unknown>>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {version > 1 && (
        <StatusPill
          glyph={struck ? Ban : Pencil}
          label={t(`amendments.kinds.${struck ? 'strike' : 'correction'}`)}
        />
      )}
      <SyncMark write={refused ?? write} />
    </>
  );
}
