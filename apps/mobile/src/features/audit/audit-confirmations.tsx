import type { AuditStatement } from '@drying/domain/audit/audit-types';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/icon';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';

/** The checks that found nothing. */
export function AuditConfirmations({
  confirmations,
}: {
  confirmations: AuditStatement[];
}): ReactElement | null {
  if (confirmations.length === 0) return null;
  return (
    <Section title="In order">
      <ListGroup>
        {confirmations.map(({ title, detail }) => (
          <ListRow
            key={title}
            leading={<Icon source={CircleCheck} color="success" size={24} />}
            title={title}
            subtitle={detail}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
