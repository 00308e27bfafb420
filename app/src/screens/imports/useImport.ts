import type { Progress } from '@santun/domain/core';
import type {
  ImportQuery,
  ImportReport,
  ListName,
} from '@santun/domain/imports';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { failureOf } from '../../api/failure.ts';
import { useSendList } from '../../api/imports.ts';
import type { PickedFile } from '../../device/pickedFile.ts';

/** A file as the server has read it, with the choices that it was read by. */
export interface Preview {
  file: PickedFile;
  query: ImportQuery;
  report: ImportReport;
}

type Stage =
  | { step: 'file' }
  | { step: 'sheet'; file: PickedFile; sheets: string[] }
  | ({ step: 'columns' | 'check' | 'done' } & Preview);

/** Each move throws the server's refusal, for its button to show. */
export interface Importing {
  list: ListName;
  stage: Stage;
  progress: Progress;
  goTo: (stage: Stage) => void;
  open: (file: PickedFile, sheet?: number) => Promise<void>;
  check: (file: PickedFile, query: ImportQuery) => Promise<void>;
  replace: (file: PickedFile, last: Preview) => Promise<void>;
  commit: (preview: Preview) => Promise<void>;
}

const headingsOf = ({ columns }: ImportReport): string[] =>
  columns.map(({ heading }) => heading);

export function useImport(list: ListName): Importing {
  const { send, progress } = useSendList(list);
  const [stage, goTo] = useState<Stage>({ step: 'file' });

  async function preview(
    file: PickedFile,
    query: ImportQuery,
  ): Promise<Preview> {
    return {
      file,
      query,
      report: await send(file, { ...query, dry_run: true }),
    };
  }

  const check: Importing['check'] = async (file, query) =>
    goTo({ step: 'check', ...(await preview(file, query)) });

  /** Resolves to nothing when the person has to choose a sheet first. */
  async function firstLook(
    file: PickedFile,
    sheet: ImportQuery['sheet'],
  ): Promise<Preview | undefined> {
    try {
      return await preview(file, { sheet });
    } catch (error) {
      const { code, detail } = failureOf(error);
      if (code !== 'choose_sheet') throw error;
      goTo({ step: 'sheet', file, sheets: detail?.sheets as string[] });
    }
  }

  return {
    list,
    stage,
    progress,
    goTo,
    check,
    async open(file, sheet) {
      const first = await firstLook(file, sheet);
      if (first) goTo({ step: 'columns', ...first });
    },
    async replace(file, last) {
      const first = await firstLook(file, last.query.sheet);
      if (!first) return;
      // The matches still hold only if no column has moved.
      if (isEqual(headingsOf(first.report), headingsOf(last.report)))
        await check(file, last.query);
      else goTo({ step: 'columns', ...first });
    },
    async commit({ file, query }) {
      goTo({ step: 'done', file, query, report: await send(file, query) });
    },
  };
}
