import { formatDateTime } from '@drying/domain/formatting';
import type { GatewayTokenResponse } from '@drying/protocol/ingest';
import type { Row } from '@drying/protocol/tables';
import { useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Router from 'lucide-react-native/icons/router';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createGatewayToken } from '../../api/monitoring-api';
import { useRow } from '../../database/hooks/use-rows';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { useNow } from '../../session/use-now';
import { AdminOnly } from '../../ui/admin-only';
import { NumberBadge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { OfflineBadge } from '../../ui/offline-badge';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/theme';
import { useAction, useInlineAction } from '../../ui/use-action';
import { MissingScreen } from '../jobs/job-loader';
import { describeLastReport, GatewayStatusBadge } from './gateway-status';

const TITLE = 'Gateway setup';

const STEPS = [
  { title: 'Create a token', subtitle: 'It is the gateway’s password. You need a connection.' },
  {
    title: 'Enter it in the gateway',
    subtitle: 'In the gateway’s own settings, add the address and the token as a bearer token.',
  },
  { title: 'Place the gateway on a job', subtitle: 'Its readings and alerts then go to that job.' },
];

function listConnectionDetails(response: GatewayTokenResponse): [label: string, value: string][] {
  return [
    ['Token', response.token],
    ['Address', response.ingest_url],
    ['Address for a Ruuvi Gateway', response.ruuvi_ingest_url],
  ];
}

function ConnectionDetails({ response }: { response: GatewayTokenResponse }): ReactElement {
  return (
    <>
      <Notice
        tone="warning"
        title="The token is shown only now"
        message="Enter it in the gateway or share it before you leave this screen."
      />
      <ListGroup>
        {listConnectionDetails(response).map(([label, value]) => (
          <Column key={label} style={styles.detail}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text selectable variant="label">
              {value}
            </Text>
          </Column>
        ))}
      </ListGroup>
    </>
  );
}

function GatewaySetup({ gateway }: { gateway: Row<'equipment'> }): ReactElement {
  const session = useSession();
  const { clock, dialogs, sharing } = useServices();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const [response, setResponse] = useState<GatewayTokenResponse | null>(null);
  const issuedAt = gateway.gateway_token_issued_at;
  const isRetired = gateway.retired_at !== null;

  const createToken = useInlineAction(async () => {
    const isConfirmed =
      issuedAt === null ||
      (await dialogs.confirm({
        title: 'Replace the token?',
        message: `${gateway.serial} stops reporting until you enter the new token in it.`,
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (isConfirmed) setResponse(await createGatewayToken(session, gateway.id));
  });
  const shareDetails = useAction((details: GatewayTokenResponse) =>
    sharing.shareText({
      subject: `Gateway ${gateway.serial}`,
      message: listConnectionDetails(details)
        .map(([label, value]) => `${label}: ${value}`)
        .join('\n'),
    }),
  );

  return (
    <Screen>
      <ScreenHeader title={TITLE}>
        <OfflineBadge />
      </ScreenHeader>
      <ScreenContent>
        <ListGroup>
          <ListRow
            icon={isLargeText ? undefined : Router}
            title={gateway.serial}
            subtitle={describeLastReport(gateway, clock.getTimeZone(), now)}
            trailing={<GatewayStatusBadge gateway={gateway} now={now} />}
          />
          {issuedAt !== null && (
            <ListRow
              icon={isLargeText ? undefined : KeyRound}
              title="Token created"
              subtitle={formatDateTime(issuedAt, clock.getTimeZone())}
            />
          )}
        </ListGroup>
        {isRetired && (
          <Notice tone="warning" message="This gateway is retired, so its reports are refused." />
        )}
        {response ? (
          <ConnectionDetails response={response} />
        ) : (
          <Section title="How to connect it">
            <ListGroup>
              {STEPS.map((step, index) => (
                <ListRow
                  key={step.title}
                  leading={<NumberBadge value={index + 1} tone="primary" />}
                  {...step}
                />
              ))}
            </ListGroup>
          </Section>
        )}
      </ScreenContent>
      <ScreenFooter>
        {createToken.errorMessage !== null && (
          <Notice tone="danger" message={createToken.errorMessage} />
        )}
        {response ? (
          <Button icon={Share} label="Share or copy" onPress={() => shareDetails.run(response)} />
        ) : (
          <Button
            icon={KeyRound}
            label={issuedAt === null ? 'Create token' : 'Replace token'}
            isBusy={createToken.isRunning}
            isDisabled={isRetired}
            onPress={createToken.run}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

export function GatewayScreen(): ReactElement {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>();
  const unit = useRow('equipment', equipmentId);
  return (
    <AdminOnly title={TITLE}>
      {unit?.type === 'gateway' ? (
        <GatewaySetup gateway={unit} />
      ) : (
        <MissingScreen noun="gateway" />
      )}
    </AdminOnly>
  );
}

const styles = StyleSheet.create({
  detail: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
