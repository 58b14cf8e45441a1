import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { CheckRow, ListGroup, ListRow } from '../../ui/list';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { hasText } from './visit-draft';
import type { VisitEntryStore } from './visit-entry-store';
import { listRows, type VisitSection } from './visit-form';

/** Outside and three chambers. */
const MAX_SEGMENT_COUNT = 4;

interface SectionPickerProps {
  store: VisitEntryStore;
  sections: readonly VisitSection[];
  section: VisitSection;
  onSelect: (section: VisitSection) => void;
}

/** Picks Outside or a chamber, and ticks the other sections that have values. */
export function SectionPicker({
  store,
  sections,
  section,
  onSelect,
}: SectionPickerProps): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  // Only the open section's values change, so reading them at each change of section is enough.
  const { entries } = store.getState().draft;
  const isEntered = (candidate: VisitSection): boolean =>
    candidate.id !== section.id && listRows(candidate).some(({ key }) => hasText(entries[key]));

  if (sections.length <= MAX_SEGMENT_COUNT) {
    return (
      <SegmentedControl
        label="Area"
        value={section.id}
        onChange={(id) => onSelect(sections.find((candidate) => candidate.id === id) ?? section)}
        options={sections.map((candidate) => ({
          value: candidate.id,
          label: candidate.title,
          icon: isEntered(candidate) ? Check : undefined,
        }))}
      />
    );
  }
  return (
    <>
      <ListGroup>
        <ListRow
          title={section.title}
          subtitle={`Area ${sections.indexOf(section) + 1} of ${sections.length} · tap to change`}
          onPress={() => setIsListOpen(true)}
        />
      </ListGroup>
      {isListOpen && (
        <Sheet title="Pick an area" onClose={() => setIsListOpen(false)}>
          <ListGroup>
            {sections.map((candidate) => (
              <CheckRow
                key={candidate.id}
                role="radio"
                title={candidate.title}
                value={candidate.id === section.id}
                trailing={
                  isEntered(candidate) && <Badge tone="success" icon={Check} label="Entered" />
                }
                onChange={() => {
                  setIsListOpen(false);
                  onSelect(candidate);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
