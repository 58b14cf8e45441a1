import { useState, type ReactElement } from 'react';
import { CheckRow, ListGroup, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { EQUIPMENT_TYPE_ICONS } from '../inventory/equipment-icons';
import { isSameTarget, NO_TARGET, type SensorTarget } from './sensor-targets';
import type { DestinationForm, TargetChoice } from './use-destination';

interface TargetSheetProps {
  choice: TargetChoice;
  onChange: (target: SensorTarget) => void;
  onClose: () => void;
}

function TargetSheet({ choice, onChange, onClose }: TargetSheetProps): ReactElement {
  const { unit, options, selectedOption } = choice;
  return (
    <Sheet title={`What does ${unit.name} read?`} onClose={onClose}>
      <ListGroup>
        {options.map((option, index) => (
          <CheckRow
            key={index}
            role="radio"
            title={option.label}
            subtitle={option.description}
            value={option === selectedOption}
            onChange={() => {
              onChange(option.target);
              onClose();
            }}
          />
        ))}
      </ListGroup>
      {options.length === 1 && (
        <Notice message="This chamber has no moisture points yet. Add one, then choose it from the Equipment tab." />
      )}
    </Sheet>
  );
}

/** One row per smart unit, with the reading that it fills in on a visit. */
export function SensorTargetSection({ form }: { form: DestinationForm }): ReactElement | null {
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedChoice = form.targetChoices.find(({ unit }) => unit.placementId === editedId);
  if (form.targetChoices.length === 0) return null;
  return (
    <>
      <Section title="Auto readings">
        <ListGroup>
          {form.targetChoices.map(({ unit, selectedOption }) => (
            <ListRow
              key={unit.placementId}
              icon={EQUIPMENT_TYPE_ICONS[unit.type]}
              tone={isSameTarget(selectedOption.target, NO_TARGET) ? 'warning' : 'primary'}
              title={`${unit.name} reads`}
              subtitle={selectedOption.label}
              onPress={() => setEditedId(unit.placementId)}
            />
          ))}
        </ListGroup>
      </Section>
      {editedChoice && (
        <TargetSheet
          choice={editedChoice}
          onChange={(target) => form.setTarget(editedChoice.unit.placementId, target)}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
}
