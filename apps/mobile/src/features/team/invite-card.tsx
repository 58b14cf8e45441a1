import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { regenerateInviteCode } from '../../api/team-api';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';

interface InviteCardProps {
  companyName: string;
  inviteCode: string;
}

export function InviteCard({ companyName, inviteCode }: InviteCardProps): ReactElement {
  const session = useSession();
  const { dialogs, sharing } = useServices();
  const share = useAction(() =>
    sharing.shareText({
      subject: `Join ${companyName} on Drying Log`,
      message: `Join ${companyName} on Drying Log. Choose “Join your team” and enter the invite code ${inviteCode}`,
    }),
  );
  const regenerate = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Make a new invite code?',
      message: 'The current code stops working. Members stay signed in.',
      confirmLabel: 'New code',
    });
    if (!isConfirmed) return;
    await regenerateInviteCode(session);
    showToast('success', 'New invite code');
  });

  return (
    <Card>
      <Column>
        <Text variant="caption" color="muted">
          Invite code
        </Text>
        <Text
          selectable
          variant="display"
          aria-label={Array.from(inviteCode).join(' ')}
          style={{ letterSpacing: 2 }}
        >
          {`${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`}
        </Text>
        <Text variant="caption" color="muted">
          Anyone with this code joins as a technician.
        </Text>
      </Column>
      <Row wraps>
        <Button
          variant="tinted"
          icon={Share}
          label="Share code"
          onPress={share.run}
          style={{ flexGrow: 1 }}
        />
        <Button
          variant="outlined"
          label="New code"
          isBusy={regenerate.isRunning}
          onPress={regenerate.run}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </Card>
  );
}
