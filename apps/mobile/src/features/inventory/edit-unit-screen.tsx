import { EQUIPMENT_TYPES } from '@drying/domain/vocabulary';
import type { Row } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useRow } from '../../database/hooks/use-rows';
import { useSession } from '../../session/hooks';
import { AdminOnly } from '../../ui/admin-only';
import { EditFormScreen } from '../../ui/edit-form-screen';
import { Notice } from '../../ui/notice';
import { MissingScreen } from '../jobs/job-loader';
import { updateUnit } from './inventory-repository';
import { TypeField } from './rating-fields';
import { getUnitInput, unitFormSchema } from './unit-form';
import { UnitFormFields } from './unit-form-fields';

function EditUnitForm({ unit }: { unit: Row<'equipment'> }): ReactElement {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(unitFormSchema),
    defaultValues: getUnitInput(unit),
  });
  return (
    <EditFormScreen
      title={`Edit ${unit.serial}`}
      form={form}
      onSave={(values) => updateUnit(session, unit.id, values)}
    >
      <FormProvider {...form}>
        <TypeField types={EQUIPMENT_TYPES} />
        <UnitFormFields />
      </FormProvider>
      <Notice message="Jobs keep the capacity and line code that the unit had when it was placed. A serial cannot change: retire the unit and add it again." />
    </EditFormScreen>
  );
}

export function EditUnitScreen(): ReactElement {
  const unit = useRow('equipment', useLocalSearchParams<{ equipmentId: string }>().equipmentId);
  if (!unit) return <MissingScreen noun="unit" />;
  return (
    <AdminOnly title={`Edit ${unit.serial}`}>
      <EditUnitForm unit={unit} />
    </AdminOnly>
  );
}
