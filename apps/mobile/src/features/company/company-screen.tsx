import { formatCount } from '@drying/domain/formatting';
import { ROLE_LABELS } from '@drying/domain/labels';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Building from 'lucide-react-native/icons/building-2';
import Download from 'lucide-react-native/icons/download';
import Signature from 'lucide-react-native/icons/signature';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useRows } from '../../database/hooks/use-rows';
import { useCompany, useCurrentUser } from '../../session/hooks';
import { Avatar } from '../../ui/avatar';
import { ListGroup, ListRow } from '../../ui/list';
import { Screen, ScreenContent } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { SyncStatusCard } from './sync-status-card';

const ADMIN_LINKS = [
  {
    path: 'details',
    icon: Building,
    title: 'Company details',
    subtitle: 'Name, logo and contact on reports',
  },
  {
    path: 'settings',
    icon: Sliders,
    title: 'Billing and dry goals',
    subtitle: 'Equipment days and tolerances',
  },
  {
    path: 'alert-settings',
    icon: BellRing,
    title: 'Alert Settings',
    subtitle: 'Ranges and alerts for each job',
  },
  {
    path: 'wording',
    icon: Signature,
    title: 'Signature wording',
    subtitle: 'What your customers sign',
  },
  {
    path: 'export',
    icon: Download,
    title: 'Export company data',
    subtitle: 'Every job, reading and photo',
  },
];

export function CompanyScreen(): ReactElement {
  const company = useCompany();
  const user = useCurrentUser();
  const memberCount = useRows('users').filter(({ removed_at }) => removed_at === null).length;
  const isAdmin = user.role === 'admin';

  return (
    <Screen>
      <TabHeader title="Company" subtitle={company.name} />
      <ScreenContent>
        <ListGroup>
          <ListRow
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={`${ROLE_LABELS[user.role]} · Account and sign-out`}
            onPress={() => router.push('/account')}
          />
          <ListRow
            icon={Users}
            title="Team"
            subtitle={`${formatCount(memberCount, 'member')}${isAdmin ? ' · Invite code' : ''}`}
            onPress={() => router.push('/company/team')}
          />
        </ListGroup>
        <Section title="Sync">
          <SyncStatusCard />
        </Section>
        {isAdmin && (
          <Section title="Admin">
            <ListGroup>
              {ADMIN_LINKS.map(({ path, ...rowProps }) => (
                <ListRow key={path} {...rowProps} onPress={() => router.push(`/company/${path}`)} />
              ))}
            </ListGroup>
          </Section>
        )}
      </ScreenContent>
    </Screen>
  );
}
