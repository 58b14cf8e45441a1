import { formatCount } from '@drying/domain/formatting';
import { expandSerialRange } from '@drying/domain/serial-ranges';
import { EQUIPMENT_TYPES } from '@drying/domain/vocabulary';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useRows } from '../../database/hooks/use-rows';
import { useSession } from '../../session/hooks';
import { AdminOnly } from '../../ui/admin-only';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/field-row';
import { FormChoiceField, FormTextField } from '../../ui/form-fields';
import { Notice } from '../../ui/notice';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';
import { addUnits } from './inventory-repository';
import { TypeField } from './rating-fields';
import {
  createNewUnitsSchema,
  DEFAULT_UNIT_INPUT,
  type NewUnits,
  type NewUnitsInput,
} from './unit-form';
import { UnitFormFields } from './unit-form-fields';

const TITLE = 'Add units';
const MODE_OPTIONS = [
  { value: 'single', label: 'One unit' },
  { value: 'range', label: 'Numbered range' },
];
const SERIAL_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

function NewUnitsForm(): ReactElement {
  const session = useSession();
  const parameters = useLocalSearchParams<{ serial?: string }>();
  const units = useRows('equipment');
  const knownSerials = useMemo(() => new Set(units.map(({ serial }) => serial)), [units]);
  const form = useForm<NewUnitsInput, unknown, NewUnits>({
    resolver: zodResolver(createNewUnitsSchema(knownSerials)),
    defaultValues: {
      ...DEFAULT_UNIT_INPUT,
      mode: 'single',
      serial: parameters.serial ?? '',
      lastSerial: '',
    },
  });
  const { control } = form;
  const [mode, serial, lastSerial] = useWatch({ control, name: ['mode', 'serial', 'lastSerial'] });
  const range = mode === 'range' ? expandSerialRange(serial, lastSerial) : null;
  const rangeSerials = range?.ok ? range.serials : [];
  const knownCount = rangeSerials.filter((candidate) => knownSerials.has(candidate)).length;
  const newCount = rangeSerials.length - knownCount;

  const leaveAfterSave = useUnsavedChangesGuard(form.formState.isDirty);
  const save = useAction(async ({ serials, values }: NewUnits) => {
    await addUnits(session, serials, values);
    const subject = serials.length === 1 ? serials[0] : formatCount(serials.length, 'unit');
    showToast('success', `${subject} added`);
    leaveAfterSave();
  });

  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ScreenContent>
        <FormProvider {...form}>
          <FormChoiceField control={control} name="mode" label="How many" options={MODE_OPTIONS} />
          <FieldRow>
            <FormTextField
              control={control}
              name="serial"
              label={mode === 'range' ? 'First serial' : 'Serial'}
              placeholder="AM-101"
              {...SERIAL_INPUT_PROPS}
            />
            {mode === 'range' && (
              <FormTextField
                control={control}
                name="lastSerial"
                label="Last serial"
                placeholder="AM-140"
                {...SERIAL_INPUT_PROPS}
              />
            )}
          </FieldRow>
          {knownCount > 0 && newCount > 0 && (
            <Notice
              message={`Skips ${formatCount(knownCount, 'unit')} already in the inventory.`}
            />
          )}
          <TypeField types={EQUIPMENT_TYPES} />
          <UnitFormFields />
        </FormProvider>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={newCount > 0 ? `Add ${formatCount(newCount, 'unit')}` : 'Add to inventory'}
          isBusy={save.isRunning}
          onPress={form.handleSubmit(save.run)}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function NewUnitsScreen(): ReactElement {
  return (
    <AdminOnly title={TITLE}>
      <NewUnitsForm />
    </AdminOnly>
  );
}
