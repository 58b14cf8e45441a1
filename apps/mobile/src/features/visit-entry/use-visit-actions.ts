import { formatCount, formatShortDateTime } from '@drying/domain/formatting';
import type { Row } from '@drying/protocol/tables';
import { router } from 'expo-router';
import type { Services } from '../../platform/services';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { showToast } from '../../ui/toast';
import { useAction, type Action } from '../../ui/use-action';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';
import { useDraftPersistence } from './use-visit-draft';
import { hasText, hasTypedValue, isDuringVisit, type VisitDraft } from './visit-draft';
import { saveVisit, storeDraft } from './visit-entry-repository';
import type { VisitEntryState, VisitEntryStore } from './visit-entry-store';
import { findFirstError } from './visit-fields';
import { listRows, type VisitRow, type VisitSection } from './visit-form';

/** Asks before saving an empty visit, or one with values whose point or chamber was deleted. */
async function confirmUnusualSave(
  dialogs: Services['dialogs'],
  draft: VisitDraft,
  rows: VisitRow[],
): Promise<boolean> {
  const enteredCount = Object.values(draft.entries).filter(hasText).length;
  const orphanCount = enteredCount - rows.filter(({ key }) => hasText(draft.entries[key])).length;
  if (orphanCount > 0) {
    return dialogs.confirm({
      title: `Save without ${formatCount(orphanCount, 'reading')}?`,
      message:
        'Their point, unit or chamber was deleted during this visit. The other readings are saved.',
      confirmLabel: 'Save',
    });
  }
  if (enteredCount > 0) return true;
  return dialogs.confirm({
    title: 'Save a visit with no readings?',
    message: 'It records that you were on site, and can hold a work log and photos.',
    confirmLabel: 'Save',
  });
}

/** Asks when a draft is saved hours after it was started, and its time was not set since. */
async function confirmVisitTime(
  dialogs: Services['dialogs'],
  { draft, isTimeChosen }: VisitEntryState,
  now: string,
  timeZone: string,
): Promise<boolean> {
  if (isTimeChosen || isDuringVisit(draft.visitedAt, now)) return true;
  return dialogs.confirm({
    title: `Date this visit ${formatShortDateTime(draft.visitedAt, timeZone)}?`,
    message: 'That is when you started it. To change the time, tap it at the top of the screen.',
    confirmLabel: 'Save',
    cancelLabel: 'Not yet',
  });
}

export function useVisitActions(
  store: VisitEntryStore,
  { id: jobId, time_zone: timeZone }: Row<'jobs'>,
  sections: readonly VisitSection[],
  isJobDeleted: boolean,
): Record<'save' | 'discard', Action<[]>> {
  const session = useSession();
  const { dialogs, haptics } = useServices();
  const finishDraft = useDraftPersistence(store, jobId);
  // No screen opens the draft of a deleted job again.
  const leaveAfterSave = useUnsavedChangesGuard(isJobDeleted);

  const save = useAction(async () => {
    const state = store.getState();
    const { draft } = state;
    const error = findFirstError(sections, draft.entries);
    if (error) {
      haptics.playError();
      store.showError(error);
      return;
    }
    const rows = sections.flatMap(listRows);
    if (!(await confirmUnusualSave(dialogs, draft, rows))) return;
    if (!(await confirmVisitTime(dialogs, state, session.clock.getTimestamp(), timeZone))) return;
    await finishDraft(() => saveVisit(session, jobId, draft, rows));
    haptics.playSuccess();
    showToast('success', 'Saved');
    if (isJobDeleted) leaveAfterSave(() => router.dismissTo('/'));
    else router.replace(`/jobs/${jobId}/visits/${draft.visitId}`);
  });

  const discard = useAction(async () => {
    const isConfirmed =
      !hasTypedValue(store.getState().draft) ||
      (await dialogs.confirm({
        title: 'Discard this visit?',
        message: 'The readings you typed have not been saved.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await finishDraft(() => storeDraft(session, jobId, null));
    leaveAfterSave();
  });

  return { save, discard };
}
