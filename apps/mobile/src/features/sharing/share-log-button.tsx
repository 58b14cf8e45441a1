import { formatCount } from '@drying/domain/formatting';
import type { JobRecords } from '@drying/protocol/tables';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { isConnectionError } from '../../api/api-error';
import { createShareLink } from '../../api/share-api';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { ActionMenu } from '../../ui/action-menu';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';

interface ShareLogButtonProps {
  records: JobRecords;
  style?: StyleProp<ViewStyle>;
}

/** Creates the link and opens the share sheet. A job with photos first asks whether to show them. */
export function ShareLogButton({ records, style }: ShareLogButtonProps): ReactElement {
  const session = useSession();
  const { sharing } = useServices();
  const [isChoosing, setIsChoosing] = useState(false);
  const { job, company, photos } = records;

  const share = useAction(async (includePhotos: boolean) => {
    try {
      const url = await createShareLink(session, job.id, { includePhotos });
      const subject = `Drying log for ${job.name}`;
      await sharing.shareText({ subject, message: `${subject}, from ${company.name}: ${url}` });
    } catch (error) {
      if (!isConnectionError(error)) throw error;
      showToast(
        'primary',
        'Sharing a link needs a connection',
        'The PDF under Report works offline.',
      );
    }
  });

  return (
    <>
      <Button
        variant="tinted"
        icon={Share}
        label="Share log"
        isBusy={share.isRunning}
        onPress={() => (photos.length > 0 ? setIsChoosing(true) : share.run(false))}
        style={style}
      />
      {isChoosing && (
        <ActionMenu
          title="Share log"
          onClose={() => setIsChoosing(false)}
          actions={[
            {
              icon: FileText,
              label: 'Share without photos',
              subtitle: job.share_includes_photos
                ? 'Also hides them from the link you already shared'
                : 'Readings, equipment and charts',
              onPress: () => share.run(false),
            },
            {
              icon: Images,
              label: 'Share with photos',
              subtitle: `Anyone with the link sees ${formatCount(photos.length, 'photo')}`,
              onPress: () => share.run(true),
            },
          ]}
        />
      )}
    </>
  );
}
