import { useNavigation } from '@react-navigation/native';
import {
  GRAVE,
  gravityOf,
  WORRYING,
  type HandoverItem,
  type HandoverPart,
  type Novelty,
} from '@santun/domain/handover';
import { dotted } from '@santun/domain/text';
import { compact, groupBy } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Divider,
  IconDisc,
  Row,
  StatusPill,
  Tappable,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { size, type Tone } from '../../theme/index.ts';
import { struckStyle } from '../amendments/RecordMarks.tsx';
import { SubjectIdentity } from '../incidents/SubjectIdentity.tsx';
import { useSubject } from '../incidents/useSubject.ts';
import { describeSummary, lineOf } from './lines.ts';

function toneOf(item: HandoverItem): Tone {
  const gravity = gravityOf(item);
  if (gravity >= GRAVE) return 'danger';
  return gravity >= WORRYING ? 'warning' : 'neutral';
}

/** One item, or the doses of one round that met the same fate. */
function ItemRow({
  items,
  novelty,
}: {
  items: HandoverItem[];
  novelty?: Novelty;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const item = items[0] as HandoverItem;
  const { glyph, title, tab } = lineOf(item, format);
  const details = compact(items.flatMap(each => lineOf(each, format).details));
  const tone = toneOf(item);
  const open = (): void =>
    item.type === 'incident' || !item.resident_id
      ? navigation.navigate('Incident', { id: item.id })
      : navigation.navigate('Resident', { id: item.resident_id, tab });
  return (
    <Tappable onPress={open} style={{ minHeight: size.touch }}>
      <Row align="flex-start">
        <IconDisc glyph={glyph} tone={tone} size={32} />
        <Column grow gap={6}>
          <Row wrap gap={6}>
            <Typography
              variant="strong"
              ink={tone === 'neutral' ? 'ink' : tone}
            >
              {title}
            </Typography>
            {item.struck && <StatusPill label={t('amendments.kinds.strike')} />}
            {novelty && (
              <StatusPill tone="info" label={t(`handover.marks.${novelty}`)} />
            )}
          </Row>
          {details.map((detail, index) => (
            <Typography key={index} style={item.struck && struckStyle}>
              {detail}
            </Typography>
          ))}
          <Typography variant="caption" ink="muted">
            {dotted(format.moment(item.at), item.by)}
          </Typography>
        </Column>
      </Row>
    </Tappable>
  );
}

export const PartCard = memo(function PartCard({
  part: { id, items, care },
  novelty,
}: {
  part: HandoverPart;
  novelty: Record<string, Novelty | undefined>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subject = useSubject(id || null);
  const away = subject.resident?.away_reason;
  const rows = groupBy(items, item =>
    item.type === 'dose'
      ? [
          item.at,
          item.by,
          item.dose.status,
          gravityOf(item),
          novelty[item.id],
        ].join()
      : item.id,
  );
  const summary = care && describeSummary(care);
  const identity = (
    <SubjectIdentity subject={subject}>
      {away && (
        <StatusPill tone="warning" label={t(`residents.away.states.${away}`)} />
      )}
    </SubjectIdentity>
  );
  return (
    <Card>
      {id ? (
        <Tappable onPress={() => navigation.navigate('Resident', { id })}>
          {identity}
        </Tappable>
      ) : (
        identity
      )}
      {items.length > 0 && <Divider />}
      {Object.entries(rows).map(([key, alike]) => (
        <ItemRow
          key={key}
          items={alike}
          novelty={novelty[alike[0]?.id ?? '']}
        />
      ))}
      {summary ? (
        <Typography variant="caption" ink="muted">
          {summary}
        </Typography>
      ) : null}
    </Card>
  );
});
