import { formatCount, formatList } from '@drying/domain/formatting';
import { EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import Columns from 'lucide-react-native/icons/columns-3';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { useCompany } from '../../session/hooks';
import { AdminOnly } from '../../ui/admin-only';
import { Button } from '../../ui/button';
import { Headline } from '../../ui/headline';
import { ListGroup, ListRow } from '../../ui/list';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useAction } from '../../ui/use-action';
import { useInventory } from '../inventory/use-inventory';
import { COLUMN_LABELS } from './inventory-columns';
import { EXPORTED_COLUMNS } from './inventory-csv';
import { NoUnitsScreen } from './no-units-screen';
import { SampleSheet } from './sample-sheet';
import { shareInventoryCsv } from './share-inventory-csv';

const TITLE = 'Export';
const SAMPLE_ROW_COUNT = 4;

function InventoryExport(): ReactElement {
  const services = useServices();
  const company = useCompany();
  const units = useInventory().map(({ unit }) => unit);
  const share = useAction(() => shareInventoryCsv(services, `Inventory - ${company.name}`, units));
  if (units.length === 0) return <NoUnitsScreen title={TITLE} />;

  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ScreenContent>
        <Headline
          title={`${formatCount(units.length, 'unit')} in one spreadsheet`}
          detail="A CSV file for Excel, Numbers or Google Sheets, with retired units too."
        />
        <SampleSheet
          label="The first rows of the file"
          rows={units
            .slice(0, SAMPLE_ROW_COUNT)
            .map(({ serial, type, model }) => [serial, EQUIPMENT_TYPE_LABELS[type], model])}
        />
        <ListGroup>
          <ListRow
            icon={Columns}
            title={formatCount(EXPORTED_COLUMNS.length, 'column')}
            subtitle={formatList(EXPORTED_COLUMNS.map((column) => COLUMN_LABELS[column]))}
          />
          <ListRow
            icon={RefreshCw}
            title="Change many units at once"
            subtitle="Edit the file and import it again. Open Serial as Text, or Excel drops leading zeros."
          />
        </ListGroup>
      </ScreenContent>
      <ScreenFooter>
        <Button icon={Share} label="Share CSV file" isBusy={share.isRunning} onPress={share.run} />
      </ScreenFooter>
    </Screen>
  );
}

export function InventoryExportScreen(): ReactElement {
  return (
    <AdminOnly title={TITLE}>
      <InventoryExport />
    </AdminOnly>
  );
}
