import { LOGO_MAX_SIZE_PX } from '@drying/protocol/logo';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/services-context';
import { useCompany, useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useInlineAction } from '../../ui/use-action';
import { removeLogo, uploadLogo } from './logo-api';
import { getLogoPath } from './logo-cache';
import { useCachedLogoUrl } from './use-cached-logo-url';

const PREVIEW_SIZE = 72;

function LogoPreview(): ReactElement {
  const styles = useStyles();
  const { files } = useServices();
  const logoUrl = useCachedLogoUrl();
  if (logoUrl === null) return <IconTile source={ImageIcon} tone="neutral" size={PREVIEW_SIZE} />;
  return (
    <View style={styles.paper}>
      <Image
        accessible
        aria-label="Company logo"
        source={{ uri: files.getUri(getLogoPath(logoUrl)) }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
}

/** Saves each change at once, apart from the form around it. */
export function LogoField(): ReactElement {
  const session = useSession();
  const styles = useStyles();
  const { dialogs, files, images } = useServices();
  const hasLogo = useCompany().logo_url !== null;

  async function chooseLogo(): Promise<void> {
    const [image] = await images.pickFromLibrary({ selectionLimit: 1 });
    if (!image) return;
    // PNG keeps a transparent background.
    const { path } = await images.downscale(image, { maxSizePx: LOGO_MAX_SIZE_PX, format: 'png' });
    await uploadLogo(session, files, path);
    showToast('success', 'Logo saved');
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove the logo?',
      message: 'Reports and shared logs will show only the company name.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removeLogo(session);
  }

  const action = useInlineAction((change: () => Promise<void>) => change());
  return (
    <Field
      label="Logo"
      hint="It prints on white paper. Changing it needs a connection."
      error={action.errorMessage ? `The logo was not changed. ${action.errorMessage}` : undefined}
    >
      <Card style={styles.card}>
        <LogoPreview />
        <Row isFlexible wraps gap="md">
          <Button
            variant="tinted"
            label={hasLogo ? 'Replace' : 'Choose logo'}
            accessibilityLabel={hasLogo ? 'Replace logo' : 'Choose logo'}
            isBusy={action.isRunning}
            onPress={() => action.run(chooseLogo)}
          />
          {hasLogo && (
            <Button
              variant="plain"
              label="Remove"
              accessibilityLabel="Remove logo"
              isDisabled={action.isRunning}
              onPress={() => action.run(confirmRemoval)}
            />
          )}
        </Row>
      </Card>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.md },
    // White in both themes, like the report.
    paper: {
      width: PREVIEW_SIZE,
      height: PREVIEW_SIZE,
      padding: SPACING.sm,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.onAccent,
    },
    image: { width: '100%', height: '100%' },
  }),
);
