import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { Keypad } from './keypad';
import { useEntryState } from './use-entry-state';
import type { VisitEntryState, VisitEntryStore } from './visit-entry-store';
import {
  describeRange,
  findNextRow,
  listFields,
  parseField,
  type FieldDefinition,
  type FieldPosition,
} from './visit-fields';
import { listRows, type VisitSection } from './visit-form';

interface VisitKeypadProps {
  store: VisitEntryStore;
  sections: readonly VisitSection[];
  onSave: () => void;
}

function listRowFields(sections: readonly VisitSection[], rowKey: string): FieldDefinition[] {
  const row = sections.flatMap(listRows).find(({ key }) => key === rowKey);
  return row ? listFields(row) : [];
}

/** The row's second field unless a unit filled it, else the next row. Null on the visit's last field. */
function findNextField(
  sections: readonly VisitSection[],
  { draft, focus }: VisitEntryState,
): FieldPosition | null {
  if (!focus) return null;
  const fields = listRowFields(sections, focus.rowKey);
  const nextField = fields[fields.findIndex(({ name }) => name === focus.fieldName) + 1];
  return nextField && !draft.entries[focus.rowKey]?.auto
    ? { ...focus, fieldName: nextField.name }
    : findNextRow(sections, draft.entries, focus.rowKey);
}

/** Connects the keypad to the focused field. On the last field, Next becomes "Save visit". */
export function VisitKeypad({ store, sections, onSave }: VisitKeypadProps): ReactElement {
  const { haptics } = useServices();
  const isLastField = useEntryState(store, (state) => findNextField(sections, state) === null);

  function moveToNextField(): void {
    const state = store.getState();
    const { draft, focus } = state;
    const nextField = findNextField(sections, state);
    if (!focus || !nextField) return onSave();

    const entry = draft.entries[focus.rowKey];
    const field = listRowFields(sections, focus.rowKey).find(
      ({ name }) => name === focus.fieldName,
    );
    if (field && entry?.texts[field.name] && parseField(entry, field) === null) {
      haptics.playError();
      store.showError({ ...focus, message: describeRange(field) });
    } else {
      store.focusField(nextField);
    }
  }

  function moveToNextRow(): void {
    const { draft, focus } = store.getState();
    if (focus) store.focusField(findNextRow(sections, draft.entries, focus.rowKey));
  }

  return (
    <Keypad
      onKey={(key) => store.pressKey(key)}
      onSkip={moveToNextRow}
      onNext={moveToNextField}
      nextLabel={isLastField ? 'Save visit' : 'Next'}
    />
  );
}
