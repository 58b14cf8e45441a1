import { formatFixed } from '@drying/domain/formatting';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Package from 'lucide-react-native/icons/package';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useCompany } from '../../session/hooks';
import { AdminOnly } from '../../ui/admin-only';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Headline } from '../../ui/headline';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useCompanyExport, type CompanyExport, type ExportState } from './use-company-export';

const TITLE = 'Export company data';
const BYTES_PER_MEGABYTE = 1_000_000;

function ExportStatus({ state }: { state: ExportState }): ReactElement {
  const colors = useColors();
  const company = useCompany();
  if (state.status === 'idle' || state.status === 'failed') {
    return (
      <Headline
        title="Everything in one ZIP file"
        detail={`All that ${company.name} has recorded, in files that open without this app. Use Wi-Fi if you have many photos.`}
      />
    );
  }
  const isDownloaded = state.status === 'downloaded';
  const megabytes = Math.ceil((10 * state.byteCount) / BYTES_PER_MEGABYTE) / 10;
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Stat
            label={isDownloaded ? 'Your export is ready' : 'Downloading'}
            value={formatFixed(megabytes, 1)}
            unit="MB"
          />
        </Column>
        {isDownloaded ? (
          <IconTile source={CircleCheck} tone="success" size={48} />
        ) : (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.primary}
            style={styles.spinner}
          />
        )}
      </Row>
      <Text variant="caption" color="muted">
        {isDownloaded
          ? 'Save it somewhere safe. It holds your customers’ names and addresses.'
          : 'Keep this screen open until it finishes.'}
      </Text>
    </Card>
  );
}

function ExportAction({ state, start, cancel, share }: CompanyExport): ReactElement {
  switch (state.status) {
    case 'idle':
      return <Button icon={Download} label="Export" onPress={start} />;
    case 'downloading':
      return <Button variant="outlined" label="Cancel" onPress={cancel} />;
    case 'downloaded':
      return <Button icon={Share} label="Save or share" onPress={() => share(state.path)} />;
    case 'failed':
      return (
        <>
          <Notice tone="danger" message={state.message} />
          <Button icon={Download} label="Try again" onPress={start} />
        </>
      );
  }
}

function ExportFlow(): ReactElement {
  const companyExport = useCompanyExport();
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ScreenContent>
        <ExportStatus state={companyExport.state} />
        <Section
          title="In the file"
          note="Passwords, the invite code and shared links are left out. So is work that another phone has not synced yet."
        >
          <ListGroup>
            <ListRow
              icon={Table}
              title="Open and closed jobs"
              subtitle="Spreadsheets of visits, readings, placements, signatures and alerts"
            />
            <ListRow icon={Camera} title="Photos and logo" subtitle="A folder for each job" />
            <ListRow
              icon={Package}
              title="Inventory and team"
              subtitle="Every unit, member and company setting"
            />
          </ListGroup>
        </Section>
      </ScreenContent>
      <ScreenFooter>
        <ExportAction {...companyExport} />
      </ScreenFooter>
    </Screen>
  );
}

export function CompanyExportScreen(): ReactElement {
  return (
    <AdminOnly title={TITLE}>
      <ExportFlow />
    </AdminOnly>
  );
}

const styles = StyleSheet.create({ spinner: { width: 48, height: 48 } });
