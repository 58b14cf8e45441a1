import { describe, expect, it } from 'vitest';
import { getRegionAround } from './map-region';

describe('getRegionAround', () => {
  it('shows the neighborhood of a single position', () => {
    expect(getRegionAround([{ lat: 41.2, lng: -96 }])).toEqual({
      latitude: 41.2,
      longitude: -96,
      latitudeDelta: 0.005,
      longitudeDelta: 0.005,
    });
  });

  it('frames several positions with padding', () => {
    const positions = [
      { lat: 40, lng: -98 },
      { lat: 42, lng: -94 },
    ];

    expect(getRegionAround(positions)).toEqual({
      latitude: 41,
      longitude: -96,
      latitudeDelta: 3,
      longitudeDelta: 6,
    });
  });

  it('never spans more than the globe', () => {
    const positions = [
      { lat: -80, lng: -170 },
      { lat: 80, lng: 170 },
    ];

    expect(getRegionAround(positions)).toMatchObject({ latitudeDelta: 180, longitudeDelta: 360 });
  });
});
