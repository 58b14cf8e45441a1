import type { FindingSeverity } from '@drying/domain/finding-types';
import type { Tone } from '../../ui/theme';

export const FINDING_TONES: Record<FindingSeverity, Tone> = {
  danger: 'danger',
  warning: 'warning',
  info: 'primary',
  success: 'success',
};
