import { formatCount } from '@drying/domain/formatting';
import type { EquipmentComparison } from '@drying/domain/recommendations';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListGroup } from '../../ui/list';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { Section } from '../../ui/section';
import { StepHeader } from '../../ui/step-header';
import { EquipmentScanView } from '../equipment-scan/equipment-scan-view';
import { RecommendationMeters } from './recommendation-meters';
import { UnitCheckRow } from './unit-check-row';
import { UnitSources } from './unit-sources';
import type { SuggestedSelection } from './use-suggested-selection';

interface ChooseUnitsStepProps {
  jobId: string;
  selection: SuggestedSelection;
  /** The chamber with the selected units, when the user came from its recommendation. */
  comparison: EquipmentComparison | null;
  onNext: () => void;
}

export function ChooseUnitsStep({
  jobId,
  selection,
  comparison,
  onNext,
}: ChooseUnitsStepProps): ReactElement {
  const { units, suggestedItems } = selection;
  return (
    <Screen>
      <StepHeader title="Place equipment" stepNumber={1} />
      <ScreenContent>
        {comparison && (
          <Card>
            <RecommendationMeters comparison={comparison} />
          </Card>
        )}
        {suggestedItems.length > 0 && (
          <Section
            title={`Suggested ${suggestedItems.length}`}
            note="Brought other units? Each one that you scan or pick replaces a suggested one."
          >
            <ListGroup>
              {suggestedItems.map((item) => (
                <UnitCheckRow
                  key={item.unit.id}
                  item={item}
                  isSelected
                  onChange={() => selection.setSelected(item.unit, false)}
                />
              ))}
            </ListGroup>
          </Section>
        )}
        <EquipmentScanView scan={selection.scan} />
        <UnitSources jobId={jobId} selection={selection} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={units.length === 0 ? 'Next' : `Next with ${formatCount(units.length, 'unit')}`}
          isDisabled={units.length === 0}
          onPress={onNext}
        />
      </ScreenFooter>
    </Screen>
  );
}
