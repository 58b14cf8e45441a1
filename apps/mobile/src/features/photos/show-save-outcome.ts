import { formatCount } from '@drying/domain/formatting';
import { getErrorMessage } from '../../api/error-message';
import { showToast } from '../../ui/toast';
import type { SaveOutcome } from './photo-capture';
import { UnreadableImageError } from './photo-repository';

export function showSaveOutcome({ imageCount, errors }: SaveOutcome): void {
  if (imageCount === 0) return;
  if (errors.length === 0) {
    const title = imageCount === 1 ? 'Photo saved' : `${formatCount(imageCount, 'photo')} saved`;
    return showToast('success', title);
  }
  const error = errors.at(-1);
  showToast(
    'danger',
    imageCount === 1 ? 'Photo not saved' : `${errors.length} of ${imageCount} photos not saved`,
    error instanceof UnreadableImageError
      ? 'The file is damaged or is not a photo.'
      : getErrorMessage(error),
  );
}
