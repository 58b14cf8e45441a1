import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { Column } from '../../ui/layout';
import { SuggestionChips } from '../../ui/suggestion-chips';
import { TextField } from '../../ui/text-field';
import { listMaterialNames } from './material-choices';

interface MaterialFieldProps {
  records: JobRecords;
  value: string;
  error: string | undefined;
  onChange: (material: string) => void;
}

export function MaterialField({
  records,
  value,
  error,
  onChange,
}: MaterialFieldProps): ReactElement {
  return (
    <Column gap="xs">
      <TextField
        label="Material"
        placeholder="Choose or type"
        value={value}
        error={error && `Material ${error}.`}
        onChangeText={onChange}
      />
      <SuggestionChips
        label="Common materials"
        suggestions={listMaterialNames(records)}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}
