import { useTranslation } from 'react-i18next';
import type { Call } from '../../api/baseQuery.ts';
import { useCsvMutation } from '../../api/imports.ts';
import { toast, useAction, type Action } from '../../components/index.ts';
import { saveTextFile } from '../../device/saveFile';

export function useCsvDownload(name: string, call: Call): Action<[]> {
  const { t } = useTranslation();
  const [fetchCsv] = useCsvMutation();
  return useAction(async () => {
    const text = await fetchCsv(call).unwrap();
    if (await saveTextFile({ name, type: 'text/csv', text }))
      toast(t('imports.saved', { name }));
  });
}
