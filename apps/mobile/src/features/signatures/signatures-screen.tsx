import { formatDateTime } from '@drying/domain/formatting';
import { SIGNATURE_KIND_LABELS } from '@drying/domain/labels';
import { SIGNATURE_KINDS, type SignatureKind } from '@drying/domain/vocabulary';
import type { JobRecords, Row as TableRow } from '@drying/protocol/tables';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Signature from 'lucide-react-native/icons/signature';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { JobLoader } from '../jobs/job-loader';
import { SignatureImage } from './signature-image';

const UNSIGNED_HINTS: Record<SignatureKind, string> = {
  authorization: 'Not signed. Ask before work starts.',
  completion: 'Not signed. Ask when drying is done.',
};

const SIGN_LABELS: Record<SignatureKind, string> = {
  authorization: 'Sign authorization',
  completion: 'Sign completion',
};

function openSignScreen(jobId: string, kind: SignatureKind): void {
  router.push(`/jobs/${jobId}/signatures/${kind}`);
}

interface SignedEntryProps {
  signature: TableRow<'signatures'>;
  timeZone: string;
}

function SignedEntry({ signature, timeZone }: SignedEntryProps): ReactElement {
  const { signer_name, signed_at, path, wording, kind } = signature;
  const [isWordingOpen, setIsWordingOpen] = useState(false);
  const signedTime = formatDateTime(signed_at, timeZone);
  return (
    <Column>
      <SignatureImage label={`Signature of ${signer_name}`} paths={[path]} />
      <Row wraps justify="space-between">
        <Column style={{ flexShrink: 1 }}>
          <Text variant="label">{signer_name}</Text>
          <Text variant="caption" color="muted">
            {signedTime}
          </Text>
        </Column>
        <Button variant="plain" label="Read wording" onPress={() => setIsWordingOpen(true)} />
      </Row>
      {isWordingOpen && (
        <Sheet title={SIGNATURE_KIND_LABELS[kind]} onClose={() => setIsWordingOpen(false)}>
          <Card>
            <Text>{wording}</Text>
          </Card>
          <Text variant="caption" color="muted">
            {`As signed by ${signer_name} on ${signedTime}. It cannot be changed.`}
          </Text>
        </Sheet>
      )}
    </Column>
  );
}

function KindCard({ records, kind }: { records: JobRecords; kind: SignatureKind }): ReactElement {
  const { job } = records;
  const signatures = records.signatures.filter((signature) => signature.kind === kind);
  const isSigned = signatures.length > 0;
  const header = (
    <Row gap="md">
      <IconTile
        source={isSigned ? CircleCheck : Signature}
        tone={isSigned ? 'success' : 'warning'}
      />
      <Column isFlexible>
        <Text variant="heading">{SIGNATURE_KIND_LABELS[kind]}</Text>
        <Text variant="caption" color="muted">
          {isSigned ? 'Signed' : UNSIGNED_HINTS[kind]}
        </Text>
      </Column>
      {!isSigned && <Icon source={ChevronRight} color="muted" size={18} />}
    </Row>
  );
  if (!isSigned) return <Card onPress={() => openSignScreen(job.id, kind)}>{header}</Card>;
  return (
    <Card>
      {header}
      {signatures.map((signature) => (
        <SignedEntry key={signature.id} signature={signature} timeZone={job.time_zone} />
      ))}
      <Button
        variant="outlined"
        label="Add another signer"
        onPress={() => openSignScreen(job.id, kind)}
      />
    </Card>
  );
}

function Signatures({ records }: { records: JobRecords }): ReactElement {
  const nextKind = SIGNATURE_KINDS.find(
    (kind) => !records.signatures.some((signature) => signature.kind === kind),
  );
  return (
    <Screen>
      <ScreenHeader title="Signatures" />
      <ScreenContent>
        {SIGNATURE_KINDS.map((kind) => (
          <KindCard key={kind} records={records} kind={kind} />
        ))}
        <Text variant="caption" color="muted" align="center">
          Signing works offline. Signatures print in the PDF report and never show on a shared link.
        </Text>
      </ScreenContent>
      {nextKind && (
        <ScreenFooter>
          <Button
            icon={Signature}
            label={SIGN_LABELS[nextKind]}
            onPress={() => openSignScreen(records.job.id, nextKind)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function SignaturesScreen(): ReactElement {
  return <JobLoader>{(records) => <Signatures records={records} />}</JobLoader>;
}
