import type { JobRecords } from '@drying/protocol/tables';
import { scaleReportText } from '@drying/report/render-report';
import Fan from 'lucide-react-native/icons/fan';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/error-message';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { ActionMenu } from '../../ui/action-menu';
import { Button } from '../../ui/button';
import { FailureState, LoadingState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { OfflineBadge } from '../../ui/offline-badge';
import { Screen, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Notice } from '../../ui/notice';
import { useFontScale } from '../../ui/text-scale';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { JobLoader } from '../jobs/job-loader';
import { CSV_EXPORTS, shareCsv, sharePdf, type ReportSource } from './report-export';
import { useReportPreview } from './use-report-preview';

function Preview({ source }: { source: ReportSource }): ReactElement {
  const styles = useStyles();
  const { HtmlView } = source.services.views;
  const { state, isOutdated, rebuild } = useReportPreview(source);
  const fontScale = useFontScale();

  if (state.status === 'loading') return <LoadingState label="Preparing the report…" />;
  if (state.status === 'failed') {
    return (
      <FailureState
        title="The report could not be prepared"
        message={getErrorMessage(state.error)}
        onRetry={rebuild}
      />
    );
  }
  return (
    <>
      {isOutdated && (
        <View style={styles.notice}>
          <Notice
            message="The job has changed. What you share includes the changes."
            action={{ label: 'Refresh', onPress: rebuild }}
          />
        </View>
      )}
      <HtmlView html={scaleReportText(state.html, fontScale)} style={styles.document} />
    </>
  );
}

function ExportFooter({ source }: { source: ReportSource }): ReactElement {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const pdfAction = useAction(sharePdf);
  const csvAction = useAction(shareCsv);
  return (
    <ScreenFooter>
      <Row align="stretch">
        <Button
          variant="tinted"
          icon={FileSpreadsheet}
          label="CSV"
          accessibilityLabel="Export CSV"
          isBusy={csvAction.isRunning}
          onPress={() => setIsMenuOpen(true)}
          style={styles.csvButton}
        />
        <Button
          icon={Share}
          label="Share PDF"
          isBusy={pdfAction.isRunning}
          onPress={() => pdfAction.run(source)}
          style={styles.pdfButton}
        />
      </Row>
      {isMenuOpen && (
        <ActionMenu
          title="Export a spreadsheet"
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: Thermometer,
              label: CSV_EXPORTS.readings.title,
              subtitle: 'Every air and moisture reading, with its source',
              onPress: () => csvAction.run(source, 'readings'),
            },
            {
              icon: Fan,
              label: CSV_EXPORTS.equipmentDays.title,
              subtitle: 'Hours and billed days for each unit',
              onPress: () => csvAction.run(source, 'equipmentDays'),
            },
          ]}
        />
      )}
    </ScreenFooter>
  );
}

function Report(props: { records: JobRecords; isFullyPulled: boolean }): ReactElement {
  const source = { ...props, session: useSession(), services: useServices() };
  return (
    <Screen>
      <ScreenHeader title="Report">
        <OfflineBadge />
      </ScreenHeader>
      <Preview source={source} />
      <ExportFooter source={source} />
    </Screen>
  );
}

export function ReportScreen(): ReactElement {
  return (
    <JobLoader>
      {(records, isFullyPulled) => <Report records={records} isFullyPulled={isFullyPulled} />}
    </JobLoader>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
    document: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
    csvButton: { paddingHorizontal: SPACING.lg },
    pdfButton: { flex: 1 },
  }),
);
