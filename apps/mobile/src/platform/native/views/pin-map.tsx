import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { MapPinTone, MapProps } from '../../views';
import { getRegionAround } from './map-region';

/** Google Maps keeps only the hue of a pin color, so each tone needs a distinct hue. */
const PIN_COLORS: Record<MapPinTone, string> = {
  primary: '#0A5AD4',
  success: '#12A150',
  warning: '#F59E0B',
  danger: '#DC2626',
  neutral: '#857A94',
};

export default function PinMap({ pins, isInteractive = true, style }: MapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const colorScheme = useColorScheme();
  const region = getRegionAround(pins);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      style={style}
      initialRegion={region}
      onMapReady={() => setIsReady(true)}
      userInterfaceStyle={colorScheme === 'dark' ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {pins.map((pin) => (
        <Marker
          key={`${pin.id} ${pin.tone}`}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          title={pin.title}
          pinColor={PIN_COLORS[pin.tone]}
          onPress={() => pin.onPress?.()}
        />
      ))}
    </MapView>
  );
}
