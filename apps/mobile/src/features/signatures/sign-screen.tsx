import { formatDateTime } from '@drying/domain/formatting';
import { SIGNATURE_KIND_LABELS } from '@drying/domain/labels';
import { getSignatureWording } from '@drying/domain/signatures';
import { SIGNATURE_KINDS, type SignatureKind } from '@drying/domain/vocabulary';
import { nameSchema } from '@drying/protocol/fields';
import type { JobRecords } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import { Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { useNow } from '../../session/use-now';
import { AnnouncedText } from '../../ui/announced-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormTextField } from '../../ui/form-fields';
import { Column, Row } from '../../ui/layout';
import { Screen, ScreenContent } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';
import { JobLoader, MissingScreen } from '../jobs/job-loader';
import { SignaturePad } from './signature-pad';
import { getSignatureError, joinStrokes, type Stroke } from './signature-path';
import { saveSignature } from './signature-repository';

const signerSchema = z.object({ signer_name: nameSchema });

function SignForm({ records, kind }: { records: JobRecords; kind: SignatureKind }): ReactElement {
  const { job, company } = records;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const session = useSession();
  const { haptics } = useServices();
  const now = useNow();
  // An admin's edit can sync while the customer reads. The text on screen is the one that is signed.
  const [wording] = useState(() => getSignatureWording(company, kind));
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const isFirstSigner = !records.signatures.some((signature) => signature.kind === kind);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(signerSchema),
    defaultValues: { signer_name: isFirstSigner ? job.customer_name : '' },
  });
  const { isDirty, isSubmitted } = formState;
  const inkError = getSignatureError(strokes);
  const leaveAfterSave = useUnsavedChangesGuard(isDirty || strokes.length > 0);
  const save = useAction(async ({ signer_name }: z.output<typeof signerSchema>) => {
    if (inkError) return;
    const path = joinStrokes(strokes);
    await saveSignature(session, { job_id: job.id, kind, wording, signer_name, path });
    haptics.playSuccess();
    showToast('success', 'Signature saved');
    leaveAfterSave();
  });

  return (
    <Screen>
      {/* A stroke to the right must not swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenHeader title={SIGNATURE_KIND_LABELS[kind]} />
      <ScreenContent contentContainerStyle={styles.content}>
        <FormTextField
          control={control}
          name="signer_name"
          label="Signer’s name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Card>
          <Column>
            <Text variant="heading">{company.name}</Text>
            <Text variant="caption" color="muted">
              {`${job.address || job.name}\n${formatDateTime(now, job.time_zone)}`}
            </Text>
          </Column>
          <Text>{wording}</Text>
        </Card>
      </ScreenContent>
      {/* Unlike a ScreenFooter, this panel stays under the keyboard, where it hides no field. */}
      <View style={[styles.panel, { paddingBottom: Math.max(bottom, SPACING.md) }]}>
        {/* Above the pad, so that the pad stays under the finger when the error clears. */}
        {isSubmitted && inkError && (
          <AnnouncedText role="alert" variant="note" color="danger" maxScale={1.3}>
            {inkError}
          </AnnouncedText>
        )}
        <SignaturePad
          strokes={strokes}
          isInvalid={isSubmitted && inkError !== null}
          onAddStroke={(stroke) => setStrokes((previous) => [...previous, stroke])}
        />
        <Row align="stretch">
          <Button
            variant="tinted"
            label="Clear"
            isDisabled={strokes.length === 0}
            onPress={() => setStrokes([])}
            style={{ flex: 1 }}
          />
          <Button
            label="Agree and sign"
            isBusy={save.isRunning}
            onPress={handleSubmit(save.run)}
            style={{ flex: 2.5 }}
          />
        </Row>
      </View>
    </Screen>
  );
}

export function SignScreen(): ReactElement {
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = SIGNATURE_KINDS.find((candidate) => candidate === params.kind);
  if (!kind) return <MissingScreen noun="form" />;
  return <JobLoader>{(records) => <SignForm records={records} kind={kind} />}</JobLoader>;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { paddingBottom: SPACING.lg },
    panel: {
      gap: SPACING.sm,
      padding: SPACING.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
