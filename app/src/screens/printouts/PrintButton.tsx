import { useNavigation } from '@react-navigation/native';
import type { Resident } from '@santun/domain/residents';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, RowGroup, Sheet } from '../../components/index.ts';
import { useCan } from '../../redux/hooks.ts';
import { KindRow } from './KindRow.tsx';
import { OptionsSheet } from './OptionsSheet.tsx';

function PrinterButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement | false {
  const { t } = useTranslation();
  return (
    useCan('printouts.make') && (
      <IconButton
        filled
        glyph={Printer}
        label={t('printouts.open')}
        onPress={onPress}
      />
    )
  );
}

/** For the header of a record that has one printout. */
export function PrintButton({
  kind,
  id,
}: {
  kind: 'incident';
  id: string;
}): ReactElement {
  const { navigate } = useNavigation();
  return (
    <PrinterButton
      onPress={() => navigate('Printout', { kind, incident_id: id })}
    />
  );
}

export function ResidentPrintButton({
  resident,
}: {
  resident: Resident;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [sheet, setSheet] = useState<'kinds' | 'month'>();
  const close = (): void => setSheet(undefined);
  const print = (kind: 'transfer_sheet' | 'whole_record'): void => {
    close();
    navigate('Printout', { kind, resident_id: resident.id });
  };
  return (
    <>
      <PrinterButton onPress={() => setSheet('kinds')} />
      {sheet === 'kinds' && (
        <Sheet
          title={t('printouts.title')}
          subtitle={resident.name}
          onClose={close}
        >
          <RowGroup>
            <KindRow
              kind="transfer_sheet"
              onPress={() => print('transfer_sheet')}
            />
            <KindRow kind="mar_chart" onPress={() => setSheet('month')} />
            <KindRow
              kind="whole_record"
              onPress={() => print('whole_record')}
            />
          </RowGroup>
        </Sheet>
      )}
      {sheet === 'month' && (
        <OptionsSheet kind="mar_chart" resident={resident} onClose={close} />
      )}
    </>
  );
}
