import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { AnnouncedText } from './announced-text';
import { Button } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { navigateBack } from './navigate-back';
import { ScreenFooter } from './screen';

interface SeriesFooterProps {
  /** Names the item saved last. Null until one is saved. */
  savedMessage: string | null;
  hasChanges: boolean;
  onSave: () => void;
  onSaveAndAddAnother: () => void;
}

/** The footer of a form that adds several items in a row. A toast would cover the next item's fields. */
export function SeriesFooter({
  savedMessage,
  hasChanges,
  onSave,
  onSaveAndAddAnother,
}: SeriesFooterProps): ReactElement {
  const isDone = savedMessage !== null && !hasChanges;
  return (
    <ScreenFooter>
      {savedMessage !== null && (
        <Row gap="xs">
          <Icon source={Check} color="success" size={16} />
          <AnnouncedText variant="captionStrong" color="success" numberOfLines={1}>
            {savedMessage}
          </AnnouncedText>
        </Row>
      )}
      <Row align="stretch">
        <Button
          variant="tinted"
          label="Save and add another"
          onPress={onSaveAndAddAnother}
          style={{ flex: 3 }}
        />
        <Button
          label={isDone ? 'Done' : 'Save'}
          onPress={isDone ? navigateBack : onSave}
          style={{ flex: 2 }}
        />
      </Row>
    </ScreenFooter>
  );
}
