import {
  getStandardGoal,
  isSameMaterial,
  listCurrentStandards,
  listMaterialsWithoutStandard,
  type MeasuredMaterial,
} from '@drying/domain/dry-goals';
import { formatCount } from '@drying/domain/formatting';
import type { JobRecords, Row } from '@drying/protocol/tables';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListGroup, ListRow } from '../../ui/list';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { JobLoader } from '../jobs/job-loader';
import { DryStandardSheet } from './dry-standard-sheet';
import { formatMoisture } from './scale-options';

/** "3 points", with the scale where it is not the usual one. */
function describeUse(records: JobRecords, material: MeasuredMaterial): string {
  const points = records.moisture_points.filter((point) => isSameMaterial(point, material));
  const pointCount = formatCount(points.length, 'point');
  return material.moisture_scale === 'relative' ? `Relative · ${pointCount}` : pointCount;
}

interface StandardRowProps {
  records: JobRecords;
  standard: Row<'dry_standards'>;
  onPress: () => void;
}

function StandardRow({ records, standard, onPress }: StandardRowProps): ReactElement {
  const { material, moisture_scale: scale, value, location } = standard;
  const goal = formatMoisture(getStandardGoal(standard, records.company), scale);
  const details = [
    `Standard ${formatMoisture(value, scale)}`,
    describeUse(records, standard),
    location,
  ];
  return (
    <ListRow
      title={material}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Badge tone="success" label={`Goal ${goal}`} />}
      onPress={onPress}
    />
  );
}

function getMaterialKey({ material, moisture_scale }: MeasuredMaterial): string {
  return `${moisture_scale}:${material}`;
}

function DryStandards({ records }: { records: JobRecords }): ReactElement {
  const [sheet, setSheet] = useState<{ material: MeasuredMaterial | null } | null>(null);
  const standards = listCurrentStandards(records.dry_standards);
  const missingMaterials = listMaterialsWithoutStandard(records.moisture_points, standards);

  return (
    <Screen>
      <ScreenHeader title="Dry standards" />
      <ScreenContent>
        {standards.length === 0 && missingMaterials.length === 0 && (
          <EmptyState
            icon={Gauge}
            title="No dry standards yet"
            message="Measure each wet material where the water did not reach. That reading sets its dry goal."
          />
        )}
        {missingMaterials.length > 0 && (
          <Section title="Still to measure">
            <ListGroup>
              {missingMaterials.map((material) => (
                <ListRow
                  key={getMaterialKey(material)}
                  icon={Gauge}
                  tone="warning"
                  title={material.material}
                  subtitle={`No standard · ${describeUse(records, material)}`}
                  onPress={() => setSheet({ material })}
                />
              ))}
            </ListGroup>
          </Section>
        )}
        {standards.length > 0 && (
          <Section
            title="Measured in unaffected areas"
            note="Each goal is its standard plus the company’s tolerance. A point can have a goal of its own."
          >
            <ListGroup>
              {standards.map((standard) => (
                <StandardRow
                  key={standard.id}
                  records={records}
                  standard={standard}
                  onPress={() => setSheet({ material: standard })}
                />
              ))}
            </ListGroup>
          </Section>
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button icon={Plus} label="Add dry standard" onPress={() => setSheet({ material: null })} />
      </ScreenFooter>
      {sheet && (
        <DryStandardSheet
          records={records}
          material={sheet.material}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

export function DryStandardsScreen(): ReactElement {
  return <JobLoader>{(records) => <DryStandards records={records} />}</JobLoader>;
}
