import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { useAuth, useCurrentUser, useSession } from '../../session/hooks';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { ListGroup, ListRow, SwitchRow } from '../../ui/list';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useAction } from '../../ui/use-action';
import { updateCurrentUser } from './account-repository';
import { useUnsyncedWork } from './use-unsynced-work';

export function AccountScreen(): ReactElement {
  const auth = useAuth();
  const session = useSession();
  const user = useCurrentUser();
  const { dialogs } = useServices();
  const unsyncedWork = useUnsyncedWork();
  const setEmailAlerts = useAction((isEnabled: boolean) =>
    updateCurrentUser(session, { email_alerts_enabled: isEnabled }),
  );
  const signOut = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: unsyncedWork ? `${unsyncedWork} not uploaded yet` : 'Sign out?',
      message: unsyncedWork
        ? `Your work stays on this phone, and uploads when you sign in again as ${user.email}.`
        : 'Signing in again needs a connection.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await auth.signOut();
  });

  return (
    <Screen>
      <ScreenHeader title="Account" />
      <ScreenContent>
        <ListGroup>
          <ListRow
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={user.email}
            onPress={() => router.push('/account/name')}
          />
          <ListRow
            icon={KeyRound}
            title="Change password"
            onPress={() => router.push('/account/password')}
          />
          <SwitchRow
            icon={Mail}
            title="Email me alerts"
            subtitle="They reach you when the app is closed"
            value={user.email_alerts_enabled}
            onChange={setEmailAlerts.run}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={Trash}
            tone="danger"
            titleColor="danger"
            title="Delete my account"
            onPress={() => router.push('/account/delete')}
          />
        </ListGroup>
      </ScreenContent>
      <ScreenFooter>
        <Button
          variant="tinted"
          icon={LogOut}
          label="Sign out"
          isBusy={signOut.isRunning}
          onPress={signOut.run}
        />
      </ScreenFooter>
    </Screen>
  );
}
