import { formatCount } from '@drying/domain/formatting';
import { ROLE_LABELS } from '@drying/domain/labels';
import type { Row } from '@drying/protocol/tables';
import { useState, type ReactElement } from 'react';
import { useRows } from '../../database/hooks/use-rows';
import { useCompany, useCurrentUser } from '../../session/hooks';
import { ActionMenu } from '../../ui/action-menu';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { ListGroup, ListRow } from '../../ui/list';
import { OfflineBadge } from '../../ui/offline-badge';
import { Screen, ScreenContent } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { SyncRefreshControl } from '../../ui/sync-refresh-control';
import { InviteCard } from './invite-card';
import { useMemberActions } from './use-member-actions';

export function TeamScreen(): ReactElement {
  const company = useCompany();
  const user = useCurrentUser();
  const users = useRows('users');
  const listMemberActions = useMemberActions();
  const [selectedMember, setSelectedMember] = useState<Row<'users'> | null>(null);
  const isAdmin = user.role === 'admin';
  const members = users.filter(({ removed_at }) => removed_at === null);
  // A deleted account has no email address, and cannot be restored.
  const removedMembers = users.filter(
    ({ removed_at, email }) => removed_at !== null && email !== '',
  );

  function renderMember(member: Row<'users'>): ReactElement {
    return (
      <ListRow
        key={member.id}
        leading={<Avatar name={member.name} />}
        title={member.id === user.id ? `${member.name} (you)` : member.name}
        subtitle={member.email}
        trailing={
          member.removed_at === null && (
            <Badge
              tone={member.role === 'admin' ? 'primary' : 'neutral'}
              label={ROLE_LABELS[member.role]}
            />
          )
        }
        hasChevron={false}
        onPress={isAdmin ? () => setSelectedMember(member) : undefined}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Team">
        <OfflineBadge />
      </ScreenHeader>
      <ScreenContent refreshControl={<SyncRefreshControl />}>
        {isAdmin && company.invite_code !== null && (
          <InviteCard companyName={company.name} inviteCode={company.invite_code} />
        )}
        <Section
          title={formatCount(members.length, 'member')}
          note={
            isAdmin
              ? 'Tap a member to change their role or remove them. That needs a connection.'
              : 'An admin can invite more people.'
          }
        >
          <ListGroup>{members.map(renderMember)}</ListGroup>
        </Section>
        {isAdmin && removedMembers.length > 0 && (
          <Section title="Removed">
            <ListGroup>{removedMembers.map(renderMember)}</ListGroup>
          </Section>
        )}
      </ScreenContent>
      {selectedMember && (
        <ActionMenu
          title={selectedMember.name}
          actions={listMemberActions(selectedMember)}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
}
