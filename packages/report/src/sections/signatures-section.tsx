/** @jsxImportSource preact */
import { formatDateTime } from '@drying/domain/formatting';
import { SIGNATURE_KIND_LABELS } from '@drying/domain/labels';
import { SIGNATURE_VIEW_BOX } from '@drying/domain/signatures';
import { SIGNATURE_KINDS } from '@drying/domain/vocabulary';
import type { Row } from '@drying/protocol/tables';
import type { VNode } from 'preact';
import { Block, Grid, Section, type SectionProps } from '../document/layout';
import type { DryingLog } from '../drying-log';

export const SIGNATURE_STYLES = `
.signed-wording { margin-top: 0.3rem; }
.signature { display: block; width: 100%; max-width: 19rem; height: auto; margin-top: 0.4rem; }
.signer { padding-top: 0.3rem; border-top: 1px solid var(--text); }
`;

function Signature({ log, signature }: { log: DryingLog; signature: Row<'signatures'> }): VNode {
  const { kind, wording, path, signer_name, signed_at, user_id } = signature;
  const collectorName = log.getUserName(user_id);
  return (
    <Block title={SIGNATURE_KIND_LABELS[kind]}>
      <p class="prose signed-wording">{wording}</p>
      <svg
        class="signature"
        role="img"
        aria-label={`Signature of ${signer_name}`}
        viewBox={`0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}`}
      >
        <path d={path} fill="currentColor" />
      </svg>
      <p class="signer">
        <strong>{signer_name}</strong>
      </p>
      <p class="muted">
        {formatDateTime(signed_at, log.records.job.time_zone)}
        {collectorName && ` · collected by ${collectorName}`}
      </p>
    </Block>
  );
}

/** The public page's records hold no signatures. */
export function SignaturesSection({ log }: SectionProps): VNode | null {
  const signatures = SIGNATURE_KINDS.flatMap((kind) =>
    log.records.signatures.filter((signature) => signature.kind === kind),
  );
  if (signatures.length === 0) return null;
  return (
    <Section title="Signatures">
      <Grid>
        {signatures.map((signature) => (
          <Signature log={log} signature={signature} />
        ))}
      </Grid>
    </Section>
  );
}
