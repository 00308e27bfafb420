import { useNavigation } from '@react-navigation/native';
import type { Login } from '@santun/domain/accounts';
import { toast, useAction } from '../../components/index.ts';
import { signIn } from '../../redux/account.ts';

/**
 * Ends a flow whose code is now spent. It leaves first, so that a failed sign-in
 * is retried on the sign-in screen, and no browser reopens the spent link.
 */
export function useLeaveSignedIn(): (login: Login, news: string) => void {
  const navigation = useNavigation();
  const { run } = useAction(signIn);
  return (login, news) => {
    toast(news);
    navigation.goBack();
    run(login);
  };
}
