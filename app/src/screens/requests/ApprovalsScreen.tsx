import { REQUEST_KINDS, type RequestKind } from '@santun/domain/requests';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FilterPills,
  optionsOf,
  Panes,
  TabStrip,
} from '../../components/index.ts';
import { TabScreen } from '../../navigation/TabScreen.tsx';
import { useIsWide } from '../../theme/index.ts';
import { RequestList } from './RequestList.tsx';
import { RequestView } from './RequestScreen.tsx';

const QUEUES = ['pending', 'closed'] as const;

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [status, setStatus] = useState<(typeof QUEUES)[number]>('pending');
  const [kind, setKind] = useState<RequestKind>();
  const [openId, setOpenId] = useState<string>();

  const list = (
    <TabScreen
      title={t('common.tabs.Approvals')}
      toolbar={
        <>
          <FilterPills
            options={optionsOf([undefined, ...REQUEST_KINDS], option =>
              t(option ? `requests.kinds.${option}` : 'common.all'),
            )}
            value={kind}
            onChange={setKind}
          />
          <TabStrip
            options={optionsOf(QUEUES, queue =>
              t(`requests.queues.${queue}.title`),
            )}
            value={status}
            onChange={setStatus}
          />
        </>
      }
    >
      <RequestList
        key={`${status} ${kind}`}
        query={{ status, kind }}
        {...(isWide && { openId, onOpen: setOpenId })}
        empty={
          <EmptyState
            glyph={ClipboardCheck}
            title={t(
              kind ? 'requests.noneOfKind' : `requests.queues.${status}.none`,
            )}
            hint={t(`requests.queues.${status}.noneHint`)}
          />
        }
      />
    </TabScreen>
  );
  if (!isWide) return list;
  return (
    <Panes list={list}>
      {openId ? (
        <RequestView isPane key={openId} id={openId} />
      ) : (
        <EmptyState
          glyph={ClipboardCheck}
          title={t('requests.choose')}
          hint={t('requests.chooseHint')}
        />
      )}
    </Panes>
  );
}
