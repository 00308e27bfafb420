import { RESIDENT_KINDS } from '@santun/domain/printouts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  Typography,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useIsOnline } from '../../redux/hooks.ts';
import { KindRow } from './KindRow.tsx';
import {
  CENTRE_KINDS,
  OptionsSheet,
  type CentreKind,
} from './OptionsSheet.tsx';

export function PrintoutsScreen({
  navigation,
}: RouteProps<'Printouts'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [asked, setAsked] = useState<CentreKind>();
  return (
    <Screen title={t('printouts.title')}>
      <ScrollBody>
        {!isOnline && <Notice tone="warning" text={t('printouts.offline')} />}
        <Section title={t('printouts.ofCentre')}>
          <RowGroup>
            {CENTRE_KINDS.map(kind => (
              <KindRow key={kind} kind={kind} onPress={() => setAsked(kind)} />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('printouts.ofResident')}>
          <RowGroup>
            {RESIDENT_KINDS.map(kind => (
              <KindRow
                key={kind}
                kind={kind}
                onPress={() => navigation.navigate('Printout', { kind })}
              />
            ))}
            <KindRow
              kind="incident"
              onPress={() => navigation.navigate('Incidents')}
            />
          </RowGroup>
        </Section>
        <Typography variant="caption" ink="muted" centred>
          {t('printouts.audited')}
        </Typography>
      </ScrollBody>
      {asked && (
        <OptionsSheet kind={asked} onClose={() => setAsked(undefined)} />
      )}
    </Screen>
  );
}
