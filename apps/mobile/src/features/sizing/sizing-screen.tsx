import { formatNumber } from '@drying/domain/formatting';
import { getChamberSeverity } from '@drying/domain/job-status';
import { SPECIALTY_LOSS_CLASS } from '@drying/domain/point-state';
import {
  getQuickRecommendation,
  getWorksheetRecommendation,
  type Recommendation,
} from '@drying/domain/recommendations';
import { hasWetAreas } from '@drying/domain/sizing';
import type { Row } from '@drying/protocol/tables';
import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FieldRow } from '../../ui/field-row';
import { Notice } from '../../ui/notice';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useAction } from '../../ui/use-action';
import { ChamberLoader, type ChamberProps } from '../chambers/chamber-loader';
import { updateChamber } from '../chambers/chamber-repository';
import { QuickArithmetic, WorksheetArithmetic } from './arithmetic';
import { MethodCard } from './method-card';
import { UnitCountSection } from './unit-count-section';

interface AcceptFooterProps {
  chamber: Row<'chambers'>;
  recommendation: Recommendation;
  isDisabled: boolean;
}

function AcceptFooter({ chamber, recommendation, isDisabled }: AcceptFooterProps): ReactElement {
  const session = useSession();
  const accept = useAction(async () => {
    const { pintsPerDay, airMovers } = recommendation;
    await updateChamber(session, chamber.id, {
      recommended_pints_per_day: pintsPerDay,
      recommended_air_mover_count: airMovers.min,
    });
    const query = `chamberId=${chamber.id}&pintsPerDay=${pintsPerDay}&airMoverCount=${airMovers.min}`;
    router.replace(`/jobs/${chamber.job_id}/place-equipment?${query}`);
  });
  return (
    <ScreenFooter>
      <Button
        label="Accept and choose units"
        isBusy={accept.isRunning}
        isDisabled={isDisabled}
        onPress={accept.run}
      />
    </ScreenFooter>
  );
}

function Sizing({
  records,
  chamber,
  rooms,
}: ChamberProps & { rooms: Row<'rooms'>[] }): ReactElement {
  const lossClass = getChamberSeverity(records.job, chamber).loss_class;
  const isWorksheetFilled = rooms.some(hasWetAreas);
  const [isWorksheetSelected, setIsWorksheetSelected] = useState(isWorksheetFilled);
  const quick = getQuickRecommendation(rooms, lossClass);
  const worksheet = getWorksheetRecommendation(rooms, lossClass);
  const recommendation = isWorksheetSelected ? worksheet : quick;
  const needsWetAreas = isWorksheetSelected && !isWorksheetFilled;
  const isOpen = records.job.completed_at === null;
  const Arithmetic = isWorksheetSelected ? WorksheetArithmetic : QuickArithmetic;

  return (
    <>
      <ScreenContent contentContainerStyle={{ paddingTop: 2 }}>
        <View role="radiogroup" aria-label="Sizing method">
          <FieldRow>
            <MethodCard
              recommendation={quick}
              hasAirMovers
              isSelected={!isWorksheetSelected}
              onSelect={() => setIsWorksheetSelected(false)}
            />
            <MethodCard
              recommendation={worksheet}
              hasAirMovers={isWorksheetFilled}
              isSelected={isWorksheetSelected}
              onSelect={() => setIsWorksheetSelected(true)}
            />
          </FieldRow>
        </View>
        {lossClass === SPECIALTY_LOSS_CLASS && (
          <Notice
            tone="warning"
            title="Specialty drying required"
            message={`In class 4 the methods differ: ${formatNumber(quick.pintsPerDay)} pints/day by the quick estimate, ${formatNumber(worksheet.pintsPerDay)} by the worksheet.`}
          />
        )}
        {needsWetAreas && <Notice message="Enter the wet areas below to count air movers." />}
        {isWorksheetFilled && !isWorksheetSelected && (
          <Notice message="This chamber has wet areas, so findings and the report use the worksheet." />
        )}
        {isOpen && !needsWetAreas && (
          <UnitCountSection records={records} chamber={chamber} recommendation={recommendation} />
        )}
        <Arithmetic rooms={rooms} lossClass={lossClass} />
      </ScreenContent>
      {isOpen && (
        <AcceptFooter
          chamber={chamber}
          recommendation={recommendation}
          isDisabled={needsWetAreas}
        />
      )}
    </>
  );
}

function ChamberSizing({ records, chamber }: ChamberProps): ReactElement {
  const rooms = records.rooms.filter((room) => room.chamber_id === chamber.id);
  return (
    <Screen>
      <ScreenHeader title={`Equipment for ${chamber.name}`} />
      {rooms.length > 0 ? (
        <Sizing records={records} chamber={chamber} rooms={rooms} />
      ) : (
        <EmptyState
          icon={Ruler}
          title="Measure a room first"
          message="The recommendation comes from the size of this chamber’s rooms."
          action={{
            label: 'Add room',
            onPress: () => router.push(`/jobs/${chamber.job_id}/rooms/new?chamberId=${chamber.id}`),
          }}
        />
      )}
    </Screen>
  );
}

export function SizingScreen(): ReactElement {
  return <ChamberLoader>{(props) => <ChamberSizing {...props} />}</ChamberLoader>;
}
