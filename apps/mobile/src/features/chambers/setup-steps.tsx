import { ELECTRICAL_ADVICE } from '@drying/domain/safety-advice';
import { listSetupSteps, type SetupStep } from '@drying/domain/setup-steps';
import type { JobRecords } from '@drying/protocol/tables';
import { router } from 'expo-router';
import Box from 'lucide-react-native/icons/box';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Fan from 'lucide-react-native/icons/fan';
import Gauge from 'lucide-react-native/icons/gauge';
import Ruler from 'lucide-react-native/icons/ruler';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { ActionMenu } from '../../ui/action-menu';
import type { IconSource } from '../../ui/icon';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { useAction } from '../../ui/use-action';
import { updateJob } from '../jobs/job-repository';

const STEP_DETAILS: Record<SetupStep['type'], { icon: IconSource; subtitle: string }> = {
  electrical: { icon: Zap, subtitle: 'Before any unit is plugged in' },
  rooms: { icon: Ruler, subtitle: 'They size the equipment' },
  dry_standards: { icon: Gauge, subtitle: 'They set the dry goals' },
  points: { icon: Crosshair, subtitle: 'The spots you measure each visit' },
  equipment: { icon: Fan, subtitle: 'Dehumidifiers and air movers' },
  first_readings: { icon: ClipboardPen, subtitle: 'Air and moisture on day 1' },
};

/** The steps that a job still lacks, each opening the screen where it is done. */
export function SetupSteps({ records }: { records: JobRecords }): ReactElement | null {
  const { job, chambers } = records;
  const session = useSession();
  const { dialogs } = useServices();
  /** The screen to open once the user has chosen a chamber for it. */
  const [pendingPath, setPendingPath] = useState<string | null>(null);
  const confirmElectricalCheck = useAction(async () => {
    const { title, message } = ELECTRICAL_ADVICE;
    if (
      await dialogs.confirm({ title, message, confirmLabel: 'Checked', cancelLabel: 'Not yet' })
    ) {
      await updateJob(session, job.id, { electrical_checked_at: session.clock.getTimestamp() });
    }
  });

  const steps = listSetupSteps(records);
  const remainingSteps = steps.filter((step) => !step.isDone);
  if (remainingSteps.length === 0) return null;

  const openScreen = (path: string): void => router.push(`/jobs/${job.id}/${path}`);

  function openChamberScreen(path: string): void {
    const [firstChamber] = chambers;
    if (!firstChamber) openScreen('chambers/new');
    else if (chambers.length === 1) openScreen(`${path}?chamberId=${firstChamber.id}`);
    else setPendingPath(path);
  }

  const stepHandlers: Record<SetupStep['type'], () => void> = {
    electrical: confirmElectricalCheck.run,
    rooms: () => openChamberScreen('rooms/new'),
    dry_standards: () => openScreen('dry-standards'),
    points: () => openChamberScreen('points/new'),
    equipment: () => openChamberScreen('place-equipment'),
    first_readings: () => openScreen('visit'),
  };

  return (
    <Section title={`Still to do · ${remainingSteps.length} of ${steps.length} steps`}>
      <ListGroup>
        {remainingSteps.map(({ type, label }) => (
          <ListRow
            key={type}
            title={label}
            tone={type === 'electrical' ? 'warning' : 'primary'}
            onPress={stepHandlers[type]}
            {...STEP_DETAILS[type]}
          />
        ))}
      </ListGroup>
      {pendingPath !== null && (
        <ActionMenu
          title="In which chamber?"
          onClose={() => setPendingPath(null)}
          actions={chambers.map(({ id, name }) => ({
            icon: Box,
            label: name,
            onPress: () => openScreen(`${pendingPath}?chamberId=${id}`),
          }))}
        />
      )}
    </Section>
  );
}
