/**
 * The state of the visit screen, outside React. A key press replaces one row's entry and nothing
 * else, so only that row renders again.
 */
import { applyKey, type InputKey } from './keypad-input';
import { isDuringVisit, type RowEntry, type VisitDraft } from './visit-draft';
import type { FieldError, FieldPosition } from './visit-fields';
import { OUTSIDE_SECTION_ID } from './visit-form';

export interface VisitEntryState {
  draft: VisitDraft;
  sectionId: string;
  /** Null once Skip has passed the last row. */
  focus: FieldPosition | null;
  /** True until the first key after focusing, which replaces the field's value. */
  isReplacing: boolean;
  error: FieldError | null;
  /** True once the user has set the visit's time on this screen. */
  isTimeChosen: boolean;
}

export class VisitEntryStore {
  private state: VisitEntryState;
  private readonly listeners = new Set<() => void>();

  constructor(draft: VisitDraft, focus: FieldPosition | null) {
    this.state = {
      draft,
      sectionId: focus?.sectionId ?? OUTSIDE_SECTION_ID,
      focus,
      isReplacing: true,
      error: null,
      isTimeChosen: false,
    };
  }

  getState(): VisitEntryState {
    return this.state;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  focusField(focus: FieldPosition | null): void {
    const sectionId = focus?.sectionId ?? this.state.sectionId;
    this.update({ sectionId, focus, isReplacing: true, error: null });
  }

  showError(error: FieldError): void {
    const { sectionId, rowKey, fieldName } = error;
    this.update({ sectionId, focus: { sectionId, rowKey, fieldName }, isReplacing: true, error });
  }

  /** Editing a row that a unit filled makes it manual. */
  pressKey(key: InputKey): void {
    const { draft, focus, isReplacing } = this.state;
    if (!focus) return;
    const texts = draft.entries[focus.rowKey]?.texts;
    const replacesValue = isReplacing && key !== 'backspace' && key !== 'sign';
    const text = applyKey(replacesValue ? '' : (texts?.[focus.fieldName] ?? ''), key);
    const entry = { texts: { ...texts, [focus.fieldName]: text } };
    this.update({
      draft: { ...draft, entries: { ...draft.entries, [focus.rowKey]: entry } },
      isReplacing: false,
      error: null,
    });
  }

  /** Never overwrites a typed row, and ignores a capture from outside the visit's time. */
  fillFromUnit(rowKey: string, entry: Required<RowEntry>): void {
    const { draft } = this.state;
    const currentEntry = draft.entries[rowKey];
    if (currentEntry && !currentEntry.auto) return;
    if (currentEntry?.auto?.capturedAt === entry.auto.capturedAt) return;
    if (!isDuringVisit(draft.visitedAt, entry.auto.capturedAt)) return;
    this.update({ draft: { ...draft, entries: { ...draft.entries, [rowKey]: entry } } });
  }

  /** Drops the captured values that `visitedAt` would misdate. */
  setDetails({ visitedAt, meter }: Pick<VisitDraft, 'visitedAt' | 'meter'>): void {
    const { draft, isTimeChosen } = this.state;
    const entries = Object.entries(draft.entries).filter(
      ([, { auto }]) => !auto || isDuringVisit(visitedAt, auto.capturedAt),
    );
    this.update({
      draft: { ...draft, visitedAt, meter, entries: Object.fromEntries(entries) },
      isTimeChosen: isTimeChosen || visitedAt !== draft.visitedAt,
    });
  }

  private update(changes: Partial<VisitEntryState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
