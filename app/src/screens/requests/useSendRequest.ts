import { useNavigation } from '@react-navigation/native';
import type { NewRequest } from '@santun/domain/requests';
import { useTranslation } from 'react-i18next';
import { useSubmitRequestMutation } from '../../api/requests.ts';
import { toast } from '../../components/index.ts';

/** Sends a request and leaves its form. */
export function useSendRequest(): (request: NewRequest) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [submit] = useSubmitRequestMutation();
  return async request => {
    const { lacks_approver } = await submit(request).unwrap();
    if (lacks_approver) toast(t('requests.sentToNobody'), 'warning');
    else toast(t('requests.sent'));
    navigation.goBack();
  };
}
