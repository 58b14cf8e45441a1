import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../platform/services-context';
import { IconButton } from '../../ui/button';
import { EmptyState, FailureState, LoadingState } from '../../ui/empty-state';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { useOpenSettings } from '../equipment-contacts/use-open-settings';
import { usePermissionStatus } from './use-permission-status';

const VIEWFINDER_WINDOW_FRACTION = 0.38;

/** The viewfinder with its torch. It asks for the camera permission when it first opens. */
export function LabelCamera({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { images, views } = useServices();
  const styles = useStyles();
  const openSettings = useOpenSettings();
  const height = useWindowDimensions().height * VIEWFINDER_WINDOW_FRACTION;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  // Closing Android's prompt resumes the app, which must not prompt again.
  const hasRequested = useRef(false);
  const status = usePermissionStatus(
    useCallback(() => {
      if (hasRequested.current) return images.cameraPermission.get();
      hasRequested.current = true;
      return images.cameraPermission.request();
    }, [images]),
  );

  if (status === null) return <LoadingState label="The camera reads the label on a unit." />;
  if (status !== 'granted') {
    return (
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title="Camera off"
        message="Allow the camera in Settings to scan labels, or find the unit in the inventory list."
        action={{ label: 'Open Settings', onPress: openSettings }}
      />
    );
  }
  if (hasFailed) {
    return (
      <FailureState
        title="The camera did not start"
        message="Close other apps that use it, or find the unit in the inventory list."
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return (
    <View style={[styles.viewfinder, { height }]}>
      <views.BarcodeScanner
        isTorchOn={isTorchOn}
        onScan={onScan}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.frame} />
      <View style={styles.torch}>
        <IconButton
          variant={isTorchOn ? 'primary' : 'outlined'}
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    viewfinder: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADII.card,
      backgroundColor: colors.backdrop,
    },
    frame: {
      width: '62%',
      height: '62%',
      borderRadius: RADII.card,
      borderWidth: 2,
      borderColor: colors.onAccent,
      pointerEvents: 'none',
    },
    torch: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  }),
);
