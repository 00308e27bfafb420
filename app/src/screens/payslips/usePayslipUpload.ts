import { message } from '@santun/domain/text';
import type { Day } from '@santun/domain/time';
import { useState } from 'react';
import { failureOf, isRefusal, type Failure } from '../../api/failure.ts';
import { useUpload } from '../../api/files.ts';
import { useAddPayslipMutation } from '../../api/payslips.ts';
import { useAction } from '../../components/index.ts';
import type { PickedFile } from '../../device/pickedFile.ts';
import { pickers } from '../../device/pickers';
import { describeFailure, say } from '../../i18n/i18n.ts';
import { labelled } from '../../i18n/phrases.ts';

interface PayslipUpload {
  /** Picks one file for this person or, with nobody named, a month's files. */
  choose: (userId?: string) => void;
  progress?: { done: number; total: number };
  /** Each file of the last batch that did not arrive, with the reason. */
  rejections: string[];
}

function reasonFor(failure: Failure): string {
  // The server's own wording would also offer photos.
  if (failure.code === 'unsupported_file')
    return say(message('files.needs.pdf'));
  return Object.values(failure.fields ?? {})[0] ?? describeFailure(failure);
}

export function usePayslipUpload(
  month: Day,
  onPicked: () => void,
): PayslipUpload {
  const upload = useUpload();
  const [add] = useAddPayslipMutation();
  const [state, setState] = useState<Omit<PayslipUpload, 'choose'>>({
    rejections: [],
  });

  async function send(file: PickedFile, user_id?: string): Promise<undefined> {
    const { id } = await upload(file);
    await add({ month, user_id, file_path: id, file_name: file.name }).unwrap();
  }

  const { run } = useAction(async (userId?: string) => {
    const files = await pickers.documents(['pdf'], { several: !userId });
    if (files.length === 0) return;
    onPicked();
    const rejections: string[] = [];
    let outage: Failure | undefined;
    for (const [done, file] of files.entries()) {
      setState({ progress: { done, total: files.length }, rejections: [] });
      const failure = outage ?? (await send(file, userId).catch(failureOf));
      if (!failure) continue;
      rejections.push(labelled(file.name, reasonFor(failure)));
      // The rest would each wait for their own time-out.
      if (!isRefusal(failure)) outage = failure;
    }
    setState({ rejections });
  });
  return { ...state, choose: run };
}
