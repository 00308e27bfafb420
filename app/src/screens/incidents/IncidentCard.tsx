import { circumstancesOf, stateOf } from '@santun/domain/incidents';
import { dotted } from '@santun/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  IconDisc,
  ListRow,
  Row,
  StatusPill,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { RecordMarks, struckStyle } from '../amendments/RecordMarks.tsx';
import type { LocalIncident } from './useIncidents.ts';
import { useSubject } from './useSubject.ts';
import { HARM_TONES, KIND_GLYPHS } from './wording.ts';

interface Props {
  incident: LocalIncident;
  /** For a list of more than one resident's reports. */
  isNamed?: boolean;
}

/** What, when and where, how bad it was, and where the report stands. */
export function IncidentHeading({ incident, isNamed }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name } = useSubject(incident.resident_id);
  const { kind, harm, place, occurred_at } = incident;
  const state = stateOf(incident);
  const what = t(`incidents.kinds.${kind}`);
  return (
    <>
      <ListRow
        leading={
          <IconDisc
            glyph={KIND_GLYPHS[kind]}
            tone={HARM_TONES[harm]}
            size={48}
          />
        }
        title={isNamed ? name : what}
        detail={dotted(
          isNamed ? what : t(`incidents.places.${place}`),
          format.moment(occurred_at),
        )}
      />
      <Row wrap gap={6}>
        <StatusPill
          tone={HARM_TONES[harm]}
          label={t(`incidents.harms.${harm}`)}
        />
        {state !== 'struck' && (
          <StatusPill
            tone={state === 'open' ? 'info' : 'success'}
            label={t(`incidents.states.${state}`)}
          />
        )}
        <RecordMarks record={incident} />
      </Row>
    </>
  );
}

export function IncidentCard({
  onPress,
  selected,
  ...props
}: Props & { onPress: () => void; selected?: boolean }): ReactElement {
  const format = useFormat();
  const { incident } = props;
  return (
    <Card onPress={onPress} selected={selected}>
      <IncidentHeading {...props} />
      <Typography numberOfLines={2} style={incident.struck && struckStyle}>
        {incident.description || circumstancesOf(incident, format)}
      </Typography>
    </Card>
  );
}
