import { formatShortDateTime } from '@drying/domain/formatting';
import type { JobRecords } from '@drying/protocol/tables';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAction } from '../../ui/use-action';
import { getAuthorName } from '../visits/visit-readings';
import { getPhotoTransfers } from './photo-transfers';
import type { PhotoItem } from './use-photo-items';

interface PhotoSummaryProps {
  records: JobRecords;
  item: PhotoItem;
}

/** A photo's caption, subject, time, author and upload state. */
export function PhotoSummary({ records, item }: PhotoSummaryProps): ReactElement {
  const { photo, subject, status, fileRecord } = item;
  const { uploads } = getPhotoTransfers(useSession(), useServices().files);
  const retry = useAction(() => uploads.retryRefusedPhoto(photo.id));
  const takenAt = formatShortDateTime(photo.taken_at, records.job.time_zone);
  return (
    <Column gap="sm">
      <Column gap="xs">
        <Text variant="heading" color={photo.caption ? 'text' : 'muted'}>
          {photo.caption || 'No caption'}
        </Text>
        {subject && <Text variant="note">{subject}</Text>}
        <Text variant="caption" color="muted">
          {`${takenAt} · ${getAuthorName(records, photo.user_id)}`}
        </Text>
      </Column>
      {status === 'waiting' && (
        <Row>
          <Badge tone="primary" icon={CloudUpload} label="Waiting to upload" />
        </Row>
      )}
      {status === 'refused' && (
        <Notice
          tone="danger"
          title="Not uploaded"
          message={fileRecord?.refusal_reason ?? ''}
          action={{ label: 'Retry', onPress: retry.run }}
        />
      )}
    </Column>
  );
}
