import { formatDewPoint, formatGpp, formatNumber } from '@drying/domain/formatting';
import { calculateDewPoint, calculateGpp } from '@drying/domain/psychrometrics';
import type { DehumidifierStatus } from '@drying/protocol/unit-profile';
import Fan from 'lucide-react-native/icons/fan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isUnitRunning } from '../../bluetooth/auto-select';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Stat, StatRow } from '../../ui/stat';
import { RADII, TONE_COLORS, useColors } from '../../ui/theme';

const NO_VALUE = '–';

interface LiveReadingsCardProps {
  status: DehumidifierStatus;
  chamberName: string | null;
  /** False while the values are the last ones received before a disconnection. */
  isLive: boolean;
}

export function LiveReadingsCard({
  status,
  chamberName,
  isLive,
}: LiveReadingsCardProps): ReactElement {
  const colors = useColors();
  const { temp_f: tempF, rh } = status;
  const hasAirReading = tempF !== null && rh !== null;
  const color = isLive ? 'text' : 'muted';
  const fanColors = TONE_COLORS[isLive && isUnitRunning(status) ? 'primary' : 'neutral'];
  return (
    <Card>
      <Row>
        <Stat
          variant="hero"
          label={`${chamberName ?? 'Air at the unit'} · ${isLive ? 'live' : 'last reading'}`}
          value={hasAirReading ? formatGpp(calculateGpp(tempF, rh)) : NO_VALUE}
          unit="GPP"
          color={color}
        />
        <View style={[styles.fan, { backgroundColor: colors[fanColors.background] }]}>
          <Icon source={Fan} color={fanColors.foreground} size={32} />
        </View>
      </Row>
      <StatRow>
        <Stat
          label="Temp"
          value={tempF === null ? NO_VALUE : formatNumber(tempF, 1)}
          unit="°F"
          color={color}
        />
        <Stat
          label="RH"
          value={rh === null ? NO_VALUE : formatNumber(rh, 1)}
          unit="%"
          color={color}
        />
        <Stat
          label="Dew point"
          value={formatDewPoint(hasAirReading ? calculateDewPoint(tempF, rh) : null)}
          unit="°F"
          color={color}
        />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  fan: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
