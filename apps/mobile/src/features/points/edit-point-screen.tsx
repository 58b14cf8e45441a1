import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../session/hooks';
import { EditFormScreen } from '../../ui/edit-form-screen';
import { getPointInput, pointFormSchema } from './point-form';
import { PointFormFields } from './point-form-fields';
import { hasReadings, PointLoader, type PointProps } from './point-loader';
import { updatePoint } from './point-repository';

function EditPointForm({ records, point }: PointProps): ReactElement {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(pointFormSchema),
    defaultValues: getPointInput(point),
  });
  return (
    <EditFormScreen
      title={`Edit point ${point.point_number}`}
      form={form}
      onSave={(values) => updatePoint(session, records, point, values)}
    >
      <PointFormFields
        form={form}
        records={records}
        chamberId={point.chamber_id}
        isScaleFixed={hasReadings({ records, point })}
      />
    </EditFormScreen>
  );
}

export function EditPointScreen(): ReactElement {
  return <PointLoader>{(props) => <EditPointForm {...props} />}</PointLoader>;
}
