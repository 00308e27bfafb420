import {
  PRINTOUT_KINDS,
  RESIDENT_KINDS,
  type Printout,
} from '@santun/domain/printouts';
import type { Language } from '@santun/domain/text';
import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/failure.ts';
import { usePrintoutLinkMutation } from '../../api/printouts.ts';
import { useLongCall } from '../../api/useLongCall.ts';
import {
  Button,
  Column,
  EmptyState,
  FilterPills,
  Footer,
  IconButton,
  ProgressBar,
  Row,
  Screen,
  useAction,
} from '../../components/index.ts';
import { PRINT_LABEL, printFile } from '../../device/printFile';
import { saveLinkedFile, type LinkedFile } from '../../device/saveFile';
import { describeFailure } from '../../i18n/i18n.ts';
import { appLanguage } from '../../i18n/phrases.ts';
import type { RouteProps, StackParams } from '../../navigation/routes.ts';
import { LANGUAGE_OPTIONS } from '../accounts/Language.tsx';
import { LinkView, useServerUrl } from '../files/FileView.tsx';
import { ResidentChooser } from '../residents/ForResident.tsx';

function Actions({ id, file_name, pages }: Printout): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  const [freshLink] = usePrintoutLinkMutation();
  const file = async (): Promise<LinkedFile> => ({
    name: file_name,
    type: 'application/pdf',
    url: serverUrl + (await freshLink(id).unwrap()).url,
  });
  const printing = useAction(async () => printFile(await file()));
  const saving = useAction(async () => saveLinkedFile(await file()));
  return (
    <Row>
      <Button
        grow
        glyph={Printer}
        label={t(PRINT_LABEL, { count: pages })}
        busy={printing.isBusy}
        onPress={() => printing.run()}
      />
      <IconButton
        filled
        glyph={Download}
        label={t('files.download')}
        disabled={saving.isBusy}
        onPress={() => saving.run()}
      />
    </Row>
  );
}

interface Props {
  title: string;
  request: StackParams['Printout'];
  language: Language;
}

/** Makes the printout once, as it appears. It is never cached, so each one is current and audited. */
function Making({ title, request, language }: Props): ReactElement {
  const { t } = useTranslation();
  const { call, progress } = useLongCall();
  const [printout, setPrintout] = useState<Printout>();
  const [leaving] = useState(() => new AbortController());
  const { run, failure } = useAction(
    () =>
      call<Printout>({
        method: 'POST',
        url: '/printouts',
        data: request,
        headers: { 'Accept-Language': language },
        signal: leaving.signal,
      }).then(setPrintout),
    { showsOwnFailure: true },
  );
  const begin = useEffectEvent(run);
  useEffect(() => {
    begin();
    return () => leaving.abort();
  }, [leaving]);

  if (printout)
    return (
      <>
        <LinkView link={printout} title={title} />
        <Footer>
          <Actions {...printout} />
        </Footer>
      </>
    );
  if (failure)
    return (
      <EmptyState
        glyph={FileX}
        title={t('printouts.failed')}
        hint={describeFailure(failure)}
      >
        {!isRefusal(failure) && (
          <Button
            compact
            variant="secondary"
            label={t('common.retry')}
            onPress={() => run()}
          />
        )}
      </EmptyState>
    );
  return (
    <EmptyState
      glyph={Printer}
      title={t('printouts.making')}
      hint={t('printouts.audited')}
    >
      <Column style={{ alignSelf: 'stretch' }}>
        <ProgressBar {...progress} label={t('printouts.making')} />
      </Column>
    </EmptyState>
  );
}

export function PrintoutScreen({
  route: { params },
  navigation,
}: RouteProps<'Printout'>): ReactElement {
  const { t } = useTranslation();
  // Whoever is handed the paper may not read the language that the app is set to.
  const [language, setLanguage] = useState(appLanguage);
  const title = t(
    PRINTOUT_KINDS.includes(params.kind)
      ? `printouts.kinds.${params.kind}`
      : 'printouts.title',
  );
  if (RESIDENT_KINDS.includes(params.kind) && !params.resident_id)
    return (
      <ResidentChooser
        title={title}
        withFormer={params.kind === 'whole_record'}
        onChoose={resident_id => navigation.setParams({ resident_id })}
      />
    );
  return (
    <Screen
      title={title}
      toolbar={
        <FilterPills
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      }
    >
      <Making
        key={JSON.stringify([params, language])}
        title={title}
        request={params}
        language={language}
      />
    </Screen>
  );
}
