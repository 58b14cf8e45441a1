import { formatCount } from '@drying/domain/formatting';
import { router } from 'expo-router';
import type { Services } from '../../platform/services';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { navigateBack } from '../../ui/navigate-back';
import { showToast } from '../../ui/toast';
import { useAction, type Action } from '../../ui/use-action';
import { useDraftPersistence } from './use-visit-draft';
import { hasText, hasTypedValue, type VisitDraft } from './visit-draft';
import { saveVisit, storeDraft } from './visit-entry-repository';
import type { VisitEntryStore } from './visit-entry-store';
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

export function useVisitActions(
  store: VisitEntryStore,
  jobId: string,
  sections: readonly VisitSection[],
): Record<'save' | 'discard', Action<[]>> {
  const session = useSession();
  const { dialogs, haptics } = useServices();
  const finishDraft = useDraftPersistence(store, jobId);

  const save = useAction(async () => {
    const { draft } = store.getState();
    const error = findFirstError(sections, draft.entries);
    if (error) {
      haptics.playError();
      store.showError(error);
      return;
    }
    const rows = sections.flatMap(listRows);
    if (!(await confirmUnusualSave(dialogs, draft, rows))) return;
    await finishDraft(() => saveVisit(session, jobId, draft, rows));
    haptics.playSuccess();
    showToast('success', 'Saved');
    router.replace(`/jobs/${jobId}/visits/${draft.visitId}`);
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
    navigateBack();
  });

  return { save, discard };
}
