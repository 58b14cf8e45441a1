import { formatCount } from '@drying/domain/formatting';
import type { DiagnosticResult } from '@drying/protocol/unit-profile';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { ListGroup, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';

function DiagnosticsSummary({ results }: { results: DiagnosticResult[] }): ReactElement {
  const failedCount = results.filter(({ passed }) => !passed).length;
  if (results.length === 0) return <Notice message="The unit reported no results." />;
  if (failedCount === 0) return <Notice tone="success" message="Every check passed." />;
  return (
    <Notice
      tone="danger"
      message={`${failedCount} of ${formatCount(results.length, 'check')} failed. Fix or swap the unit.`}
    />
  );
}

interface DiagnosticsSheetProps {
  results: DiagnosticResult[];
  onClose: () => void;
}

export function DiagnosticsSheet({ results, onClose }: DiagnosticsSheetProps): ReactElement {
  return (
    <Sheet title="Diagnostics" onClose={onClose}>
      <DiagnosticsSummary results={results} />
      <ListGroup>
        {results.map(({ name, passed, detail }, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={detail}
            trailing={
              passed ? (
                <Badge tone="success" icon={Check} label="Passed" />
              ) : (
                <Badge tone="danger" icon={X} label="Failed" />
              )
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
