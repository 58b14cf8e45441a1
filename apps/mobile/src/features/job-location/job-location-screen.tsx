import type { Row } from '@drying/protocol/tables';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useOpenSettings } from '../equipment-contacts/use-open-settings';
import { JobLoader } from '../jobs/job-loader';
import { geocodeJob } from './job-location-repository';
import { JobPinCard } from './job-pin-card';
import { useGpsPin, type GpsProblem } from './use-gps-pin';

const PROBLEM_MESSAGES: Record<GpsProblem, string> = {
  denied: 'Location off. Allow it in Settings to set the pin.',
  no_fix: 'No GPS signal. Check that location is on, or step outside.',
  inaccurate: 'Your location is too rough. Allow precise location, or step outside.',
};

function AddressSection({ job }: { job: Row<'jobs'> }): ReactElement {
  const session = useSession();
  const { dialogs, linking } = useServices();
  const hasAddress = job.address !== '';
  const openDirections = useAction(() => linking.openDirections(job.address));
  const lookUpAddress = useAction(async () => {
    const isConfirmed =
      job.location_precision !== 'gps' ||
      (await dialogs.confirm({
        title: 'Replace the pin that was set on site?',
        message: 'A pin from the address may be less exact.',
        confirmLabel: 'Replace',
      }));
    if (!isConfirmed) return;
    if (await geocodeJob(session, job)) showToast('success', 'Pin set from the address');
    else showToast('danger', 'That address was not found');
  });

  return (
    <Section title="Address" note="ZIP code and city data: GeoNames.org, CC BY 4.0">
      <ListGroup>
        <ListRow
          icon={Pencil}
          title={hasAddress ? job.address : 'Add the address'}
          onPress={() => router.push(`/jobs/${job.id}/edit`)}
        />
        {hasAddress && (
          <ListRow
            icon={Navigation}
            title="Directions"
            subtitle="To the address, wherever the pin is"
            onPress={openDirections.run}
          />
        )}
        {hasAddress && (
          <ListRow
            icon={Search}
            title="Set pin from the address"
            subtitle={lookUpAddress.isRunning ? 'Looking it up…' : 'Needs a connection'}
            hasChevron={false}
            onPress={lookUpAddress.run}
          />
        )}
      </ListGroup>
    </Section>
  );
}

function JobLocation({ job }: { job: Row<'jobs'> }): ReactElement {
  const { setPin, isRunning, problem } = useGpsPin(job);
  const openSettings = useOpenSettings();
  return (
    <Screen>
      <ScreenHeader title="Job location" />
      <ScreenContent>
        <JobPinCard job={job} />
        <AddressSection job={job} />
      </ScreenContent>
      <ScreenFooter>
        {problem && (
          <Notice
            tone="warning"
            message={PROBLEM_MESSAGES[problem]}
            action={problem === 'no_fix' ? undefined : { label: 'Settings', onPress: openSettings }}
          />
        )}
        <Button icon={LocateFixed} label="Set pin where I am" isBusy={isRunning} onPress={setPin} />
      </ScreenFooter>
    </Screen>
  );
}

export function JobLocationScreen(): ReactElement {
  return <JobLoader>{({ job }) => <JobLocation job={job} />}</JobLoader>;
}
