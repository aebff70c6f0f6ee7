import { useSessions } from '@/src/api/ApiProvider';
import { useAccount } from '@/src/api/useAccount';
import { useDialogs } from '@/src/components/dialogs/Dialogs';
import { useNotice } from '@/src/components/Notices';
import { RoundButton } from '@/src/components/RoundButton';

export function AccountButton() {
  const account = useAccount();
  const dialogs = useDialogs();
  const notify = useNotice();
  const forgetOrganizer = useSessions((sessions) => sessions.forgetOrganizer);
  if (!account) return null;

  const offerSignOut = async () => {
    const { displayName, email } = account.user;
    if (
      !(await dialogs.confirm({
        title: displayName,
        message: email,
        confirmLabel: 'Sign out',
        destructive: true,
      }))
    )
      return;
    forgetOrganizer();
    await account.client
      .logOut()
      .catch(() => notify('Signed out on this device. The server could not be told.'));
  };
  return <RoundButton label="Account" icon="account" onPress={offerSignOut} />;
}
