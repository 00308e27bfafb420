import {
  mayDecide,
  type RequestStatus,
  type StaffRequest,
} from '@santun/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Divider,
  Fact,
  IconDisc,
  ListRow,
  Row,
  StatusPill,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { useActor } from '../../redux/hooks.ts';
import { themedStyles, type Tone } from '../../theme/index.ts';
import { KIND_GLYPHS } from './kinds.ts';
import { useRequestWording } from './useRequestWording.ts';

const STATUS_TONES: Record<RequestStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function RequestStatusPill({
  status,
  isWithdrawn,
}: {
  status: RequestStatus;
  isWithdrawn?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill
      tone={STATUS_TONES[status]}
      label={t(`requests.statuses.${isWithdrawn ? 'withdrawn' : status}`)}
    />
  );
}

interface SummaryProps {
  request: StaffRequest;
  /** For a list that is all one person's. */
  hidesPerson?: boolean;
}

/** Who asks for what, its status and its two main facts. */
export function RequestSummary({
  request,
  hidesPerson,
}: SummaryProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { subject, facts } = useRequestWording(request);
  const heading = hidesPerson
    ? {
        leading: <IconDisc glyph={KIND_GLYPHS[request.kind]} />,
        title: subject,
        detail: format.moment(request.created_at),
      }
    : {
        leading: <Avatar name={request.requester_name} size={40} />,
        title: request.requester_name,
        detail: subject,
      };
  return (
    <>
      <ListRow
        {...heading}
        trailing={
          <RequestStatusPill
            status={request.status}
            isWithdrawn={request.withdrawn_at !== null}
          />
        }
      />
      <Divider />
      <Row align="flex-start">
        <Fact grow {...facts[0]} />
        <View style={styles.figure}>
          <Fact {...facts[1]} />
        </View>
      </Row>
    </>
  );
}

interface Props extends SummaryProps {
  selected?: boolean;
  /** Opens the request's own screen unless given. */
  onOpen?: (id: string) => void;
}

export function RequestCard({
  selected,
  onOpen = id => rootNavigation.navigate('Request', { id }),
  ...summary
}: Props): ReactElement {
  const { t } = useTranslation();
  const { request } = summary;
  const { hold, subject } = useRequestWording(request);
  const isMineToDecide = mayDecide(request, useActor());
  const open = (): void => onOpen(request.id);
  return (
    <Card selected={selected} onPress={isMineToDecide ? undefined : open}>
      <RequestSummary {...summary} />
      {hold && (
        <Row>
          <StatusPill tone="info" label={hold.label} />
        </Row>
      )}
      {isMineToDecide && (
        <Button
          compact
          label={t('requests.review')}
          aria-label={`${t('requests.review')}: ${request.requester_name}, ${subject}`}
          onPress={open}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ hasLargeText }) => ({
  figure: { minWidth: '28%', maxWidth: hasLargeText ? '100%' : '45%' },
}));
