import type { PointState } from '@drying/domain/point-state';
import type { Tone } from '../../ui/theme';

export const POINT_STATE_TONES: Record<PointState, Tone> = {
  drying: 'primary',
  stalled: 'warning',
  dry: 'success',
  removed: 'neutral',
};
