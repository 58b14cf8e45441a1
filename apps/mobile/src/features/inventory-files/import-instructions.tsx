import { formatNumber } from '@drying/domain/formatting';
import Columns from 'lucide-react-native/icons/columns-3';
import FileDown from 'lucide-react-native/icons/file-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { Headline } from '../../ui/headline';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { useAction } from '../../ui/use-action';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from './inventory-table';
import { SampleSheet } from './sample-sheet';
import { shareInventoryCsv } from './share-inventory-csv';

const EXAMPLE_ROWS = [
  ['DH-0417', 'Dehu', 'LGR 130'],
  ['AM-0101', 'Air mover', 'Axial 1/3 hp'],
];

export function ImportInstructions(): ReactElement {
  const services = useServices();
  const shareTemplate = useAction(() => shareInventoryCsv(services, 'Inventory template', []));
  return (
    <>
      <Headline
        title="Bring in your equipment list"
        detail="Save your spreadsheet as “CSV UTF-8”. You see every change before it is made."
      />
      <SampleSheet label="An example with the columns Serial, Type and Model" rows={EXAMPLE_ROWS} />
      <Section
        title="How it works"
        note={`Up to ${formatNumber(MAX_ROW_COUNT)} rows and ${MAX_FILE_MEGABYTES} MB. Works without a connection.`}
      >
        <ListGroup>
          <ListRow
            icon={Columns}
            title="Serial and Type are enough"
            subtitle="Add Model, Pints, CFM or Amps, in any order."
          />
          <ListRow
            icon={RefreshCw}
            title="Known serials are updated"
            subtitle="A blank cell keeps its value. No unit is removed."
          />
          <ListRow
            icon={FileDown}
            title="Get a template"
            subtitle="An empty file with every column"
            onPress={shareTemplate.run}
          />
        </ListGroup>
      </Section>
    </>
  );
}
