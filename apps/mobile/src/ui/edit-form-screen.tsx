import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from './button';
import { getChangedValues } from './get-changed-values';
import { Screen, ScreenContent, ScreenFooter } from './screen';
import { ScreenHeader } from './screen-header';
import { showToast } from './toast';
import { useAction } from './use-action';
import { useUnsavedChangesGuard } from './use-unsaved-changes-guard';

interface EditFormScreenProps<Input extends FieldValues, Output extends object> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Receives only the values of the fields that the user changed. */
  onSave: (changedValues: Partial<Output>) => Promise<void>;
  children: ReactNode;
}

/** A screen that edits one row: it asks before losing changes, saves them, and navigates back. */
export function EditFormScreen<Input extends FieldValues, Output extends object>({
  title,
  form,
  onSave,
  children,
}: EditFormScreenProps<Input, Output>): ReactElement {
  const { isDirty, defaultValues } = form.formState;
  const leaveAfterSave = useUnsavedChangesGuard(isDirty);
  const save = useAction(async (values: Output) => {
    const changedInput = getChangedValues<FieldValues>(form.getValues(), defaultValues);
    const changedEntries = Object.entries(values).filter(([name]) => name in changedInput);
    await onSave(Object.fromEntries(changedEntries) as Partial<Output>);
    showToast('success', 'Saved');
    leaveAfterSave();
  });

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenContent>{children}</ScreenContent>
      <ScreenFooter>
        <Button label="Save" isBusy={save.isRunning} onPress={form.handleSubmit(save.run)} />
      </ScreenFooter>
    </Screen>
  );
}
