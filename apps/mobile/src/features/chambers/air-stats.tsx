import type { AirReading } from '@drying/domain/air-readings';
import { formatGpp, formatNumber } from '@drying/domain/formatting';
import type { ReactElement } from 'react';
import { Stat, StatRow } from '../../ui/stat';

export function AirStats({ reading }: { reading: AirReading }): ReactElement {
  return (
    <StatRow>
      <Stat label="Temp" value={formatNumber(reading.temp_f, 1)} unit="°F" />
      <Stat label="RH" value={formatNumber(reading.rh, 1)} unit="%" />
      <Stat label="GPP" value={formatGpp(reading.gpp)} />
    </StatRow>
  );
}
