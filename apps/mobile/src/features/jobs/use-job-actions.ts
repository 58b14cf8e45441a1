import { formatCount, formatList } from '@drying/domain/formatting';
import type { JobRecords } from '@drying/protocol/tables';
import { router } from 'expo-router';
import { revokeShareLink } from '../../api/share-api';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { deleteJob, updateJob } from './job-repository';

interface JobActions {
  reopen: () => void;
  revokeLink: () => void;
  callCustomer: () => void;
  confirmDeletion: () => void;
}

function describeDeletion(records: JobRecords): string {
  const counts = {
    chamber: records.chambers.length,
    visit: records.visits.length,
    reading: records.readings.length + records.moisture_readings.length,
    photo: records.photos.length,
    signature: records.signatures.length,
  };
  const losses = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const deleted = formatList(['the job', ...losses, 'its equipment days']);
  return `This deletes ${deleted} for everyone, and a shared link stops working. It cannot be undone.`;
}

export function useJobActions(records: JobRecords): JobActions {
  const session = useSession();
  const { dialogs, linking } = useServices();
  const { job } = records;

  const reopen = useAction(async () => {
    await updateJob(session, job.id, { completed_at: null });
    showToast('success', 'Job reopened');
  });

  const revokeLink = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Revoke the shared link?',
      message: 'It stops working for everyone who has it. Sharing again makes a new link.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeShareLink(session, job.id);
    showToast('success', 'Link revoked');
  });

  const confirmDeletion = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${job.name}”?`,
      message: describeDeletion(records),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteJob(session, job.id);
    router.dismissTo('/');
    showToast('success', 'Job deleted');
  });

  const callCustomer = useAction(() => linking.openPhoneCall(job.customer_phone));

  return {
    reopen: reopen.run,
    revokeLink: revokeLink.run,
    callCustomer: callCustomer.run,
    confirmDeletion: confirmDeletion.run,
  };
}
