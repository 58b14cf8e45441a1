import { formatCount } from '@drying/domain/formatting';
import type { JobRecords } from '@drying/protocol/tables';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Shield from 'lucide-react-native/icons/shield';
import Signature from 'lucide-react-native/icons/signature';
import Trash from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../session/hooks';
import { ActionMenu } from '../../ui/action-menu';
import { IconButton } from '../../ui/button';
import { describeLocation } from '../job-location/location-descriptions';
import { useJobActions } from './use-job-actions';

/** The header controls of Job detail: call, photos and the menu. */
export function JobMenu({ records }: { records: JobRecords }): ReactElement {
  const { job } = records;
  const [isOpen, setIsOpen] = useState(false);
  const actions = useJobActions(records);
  const canDelete =
    useCurrentUser().role === 'admin' || (records.visits.length === 0 && job.visit_count === 0);
  const openScreen = (path: string) => (): void => router.push(`/jobs/${job.id}/${path}`);

  return (
    <>
      {job.customer_phone !== '' && (
        <IconButton
          icon={Phone}
          label={`Call ${job.customer_name || 'customer'}`}
          onPress={actions.callCustomer}
        />
      )}
      <IconButton
        icon={Camera}
        label={`Photos, ${formatCount(records.photos.length, 'photo')}`}
        onPress={openScreen('photos')}
      />
      <IconButton icon={Ellipsis} color="text" label="Job menu" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionMenu
          title={job.name}
          onClose={() => setIsOpen(false)}
          actions={[
            { icon: Pencil, label: 'Edit job', onPress: openScreen('edit') },
            {
              icon: Shield,
              label: 'Claim details',
              subtitle: [job.customer_name, job.carrier, job.claim_number]
                .filter(Boolean)
                .join(' · '),
              onPress: openScreen('claim'),
            },
            {
              icon: MapPin,
              label: 'Job location',
              subtitle: describeLocation(job).title,
              onPress: openScreen('location'),
            },
            { icon: Signature, label: 'Signatures', onPress: openScreen('signatures') },
            {
              icon: ListChecks,
              label: 'Check the log',
              subtitle: 'What an adjuster may question',
              onPress: openScreen('audit'),
            },
            job.completed_at === null
              ? { icon: CircleCheck, label: 'Close job', onPress: openScreen('close') }
              : { icon: ArchiveRestore, label: 'Reopen job', onPress: actions.reopen },
            job.share_token !== null && {
              icon: Unlink,
              label: 'Revoke shared link',
              isDestructive: true,
              onPress: actions.revokeLink,
            },
            canDelete && {
              icon: Trash,
              label: 'Delete job',
              isDestructive: true,
              onPress: actions.confirmDeletion,
            },
          ]}
        />
      )}
    </>
  );
}
