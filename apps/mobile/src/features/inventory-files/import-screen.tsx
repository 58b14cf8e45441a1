import { formatCount } from '@drying/domain/formatting';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { AdminOnly } from '../../ui/admin-only';
import { Button } from '../../ui/button';
import { LoadingState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ImportInstructions } from './import-instructions';
import { countChanges, ImportReview } from './import-review';
import { useInventoryImport, type ImportState, type InventoryImport } from './use-inventory-import';

const TITLE = 'Import';

function ImportContent({ state }: { state: ImportState }): ReactElement {
  if (state.status === 'reading') return <LoadingState label={`Reading ${state.fileName}…`} />;
  if ('preview' in state) {
    return <ImportReview preview={state.preview} isSaved={state.status === 'saved'} />;
  }
  return (
    <ScreenContent>
      {state.status === 'unreadable' && (
        <Notice
          tone="danger"
          title={`${state.fileName} was not imported`}
          message={state.message}
        />
      )}
      <ImportInstructions />
    </ScreenContent>
  );
}

function ImportAction({ state, pickFile, save }: InventoryImport): ReactElement {
  if (state.status === 'saved') return <Button label="Done" onPress={navigateBack} />;
  if (state.status === 'saving') {
    return (
      <>
        <ProgressBar label="Import progress" fraction={state.fraction} />
        <Button isBusy label="Importing…" onPress={() => save(state.preview)} />
      </>
    );
  }
  if (state.status !== 'previewing') {
    const isBusy = state.status === 'reading';
    return <Button icon={FileUp} label="Choose a CSV file" isBusy={isBusy} onPress={pickFile} />;
  }
  const changeCount = countChanges(state.preview.rows);
  if (changeCount === 0) return <Button label="Done" onPress={navigateBack} />;
  return (
    <>
      {state.saveErrorMessage && <Notice tone="danger" message={state.saveErrorMessage} />}
      <Button
        label={`Import ${formatCount(changeCount, 'unit')}`}
        onPress={() => save(state.preview)}
      />
    </>
  );
}

function ImportFlow(): ReactElement {
  const inventoryImport = useInventoryImport();
  const { state, pickFile } = inventoryImport;
  return (
    <Screen>
      <ScreenHeader title={TITLE}>
        {(state.status === 'previewing' || state.status === 'saved') && (
          <Button variant="plain" label="New file" onPress={pickFile} />
        )}
      </ScreenHeader>
      <ImportContent state={state} />
      <ScreenFooter>
        <ImportAction {...inventoryImport} />
      </ScreenFooter>
    </Screen>
  );
}

export function ImportScreen(): ReactElement {
  return (
    <AdminOnly title={TITLE}>
      <ImportFlow />
    </AdminOnly>
  );
}
