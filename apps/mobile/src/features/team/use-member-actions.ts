import type { Row } from '@drying/protocol/tables';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Wrench from 'lucide-react-native/icons/wrench';
import { changeMemberRole, removeMember, restoreMember } from '../../api/team-api';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import type { MenuAction } from '../../ui/action-menu';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';

type Member = Row<'users'>;

/** Returns a function that lists what an admin can do with a member. */
export function useMemberActions(): (member: Member) => (MenuAction | false)[] {
  const session = useSession();
  const { dialogs } = useServices();

  const makeAdmin = useAction(async (member: Member) => {
    await changeMemberRole(session, member.id, 'admin');
    showToast('success', `${member.name} is now an admin`);
  });
  const makeTechnician = useAction(async (member: Member) => {
    await changeMemberRole(session, member.id, 'tech');
    showToast('success', `${member.name} is now a technician`);
  });
  const restore = useAction(async (member: Member) => {
    await restoreMember(session, member.id);
    showToast('success', `${member.name} can sign in again`);
  });
  const remove = useAction(async (member: Member) => {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${member.name}?`,
      message:
        'They are signed out at once, and work still on their phone cannot upload. Their name stays on their visits. The invite code changes.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(session, member.id);
    showToast('success', `${member.name} was removed`);
  });

  return (member) => {
    if (member.removed_at !== null) {
      return [
        { icon: UserCheck, label: 'Restore to the team', onPress: () => restore.run(member) },
      ];
    }
    return [
      member.role === 'admin'
        ? {
            icon: Wrench,
            label: 'Make technician',
            subtitle: 'Works on jobs',
            onPress: () => makeTechnician.run(member),
          }
        : {
            icon: ShieldCheck,
            label: 'Make admin',
            subtitle: 'Also manages inventory, alerts and the team',
            onPress: () => makeAdmin.run(member),
          },
      member.id !== session.user.id && {
        icon: UserMinus,
        label: 'Remove from the team',
        isDestructive: true,
        onPress: () => remove.run(member),
      },
    ];
  };
}
