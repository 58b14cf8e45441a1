import type { ReactElement } from 'react';
import type { IconSource } from './icon';
import { ListGroup, ListRow } from './list';
import type { LabelledAction } from './section';
import { Sheet } from './sheet';

/** iOS drops a picker or share sheet that is presented while a modal is still being dismissed. */
const MODAL_DISMISSAL_MS = 150;

export interface MenuAction extends LabelledAction {
  icon: IconSource;
  subtitle?: string;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  title: string;
  /** A false entry is left out, so a caller can write `isAdmin && {…}`. */
  actions: (MenuAction | false)[];
  onClose: () => void;
}

/** A sheet of actions, open while it is mounted. It closes before the chosen action runs. */
export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions
          .filter((action) => action !== false)
          .map(({ label, subtitle, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={subtitle}
              icon={icon}
              tone={isDestructive ? 'danger' : 'primary'}
              titleColor={isDestructive ? 'danger' : 'text'}
              hasChevron={false}
              onPress={() => {
                onClose();
                setTimeout(onPress, MODAL_DISMISSAL_MS);
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
