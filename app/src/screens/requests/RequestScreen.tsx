import type { RequestDetail } from '@santun/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestQuery } from '../../api/requests.ts';
import {
  Card,
  Fact,
  Loaded,
  Notice,
  Screen,
  ScrollBody,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useActor } from '../../redux/hooks.ts';
import { LeaveOutlookCards } from '../leave/LeaveOutlookCards.tsx';
import { AttachmentRow } from './Attachment.tsx';
import { actionsOn, RequestActions } from './RequestActions.tsx';
import { RequestSummary } from './RequestCard.tsx';
import { RequestHistory } from './RequestHistory.tsx';
import { StockOutlook } from './StockOutlook.tsx';
import { useRequestWording } from './useRequestWording.ts';

interface Props {
  isPane?: boolean;
  onActed?: () => void;
}

function LoadedRequest({
  request,
  isPane,
  onActed,
}: Props & { request: RequestDetail }): ReactElement {
  const { t } = useTranslation();
  const { remark, attachment, hold } = useRequestWording(request);
  const actions = actionsOn(request, useActor());
  const { id, kind, payload, status, product, outlook } = request;
  return (
    <Screen
      isPane={isPane}
      title={t(`requests.titles.${request.is_absence ? 'absence' : kind}`)}
      footer={
        actions.length > 0 && (
          <RequestActions
            request={request}
            actions={actions}
            onActed={onActed}
          />
        )
      }
    >
      <ScrollBody>
        {hold && <Notice title={hold.label} text={hold.text} />}
        <Card>
          <RequestSummary request={request} />
          {remark.value ? <Fact {...remark} /> : null}
          {attachment ? <AttachmentRow id={id} title={attachment} /> : null}
        </Card>
        {outlook && <LeaveOutlookCards outlook={outlook} />}
        {kind === 'stock' && status === 'pending' && product && (
          <StockOutlook product={product} qty={payload.qty} />
        )}
        <RequestHistory request={request} />
      </ScrollBody>
    </Screen>
  );
}

export function RequestView({
  id,
  ...props
}: Props & { id: string }): ReactElement {
  const { t } = useTranslation();
  const reading = useRequestQuery(id);
  return (
    <Loaded
      reading={reading}
      screenTitle={props.isPane ? undefined : t('requests.request')}
    >
      {request => <LoadedRequest request={request} {...props} />}
    </Loaded>
  );
}

export function RequestScreen({
  route,
  navigation,
}: RouteProps<'Request'>): ReactElement {
  const { id } = route.params;
  return <RequestView key={id} id={id} onActed={() => navigation.goBack()} />;
}
