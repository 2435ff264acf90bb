// Imports dives from files, showing one view for each step.
import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { DateQuestion } from '@/components/dive-import/DateQuestion';
import { DiveSelection } from '@/components/dive-import/DiveSelection';
import { FileInstructions } from '@/components/dive-import/FileInstructions';
import { FileRejection } from '@/components/dive-import/FileRejection';
import { createImportHeading } from '@/components/dive-import/importHeading';
import { ImportProgress } from '@/components/dive-import/ImportProgress';
import { ImportResult } from '@/components/dive-import/ImportResult';
import { useServices } from '@/src/context/ServicesContext';
import { FileImport } from '@/src/diveImport/FileImport';
import { useImportFlow } from '@/src/hooks/useImportFlow';
import { useRepeatPressGuard } from '@/src/hooks/useRepeatPressGuard';
import { useStore } from '@/src/hooks/useStore';
import { formatCount } from '@/src/text/formatCount';

export function ImportFileScreen({ route, navigation }: ScreenProps<'ImportFile'>): ReactElement {
  const incidentId = route.params?.incidentId;
  const { filePicker, clock } = useServices();
  const { flow: fileImport, target } = useImportFlow(
    incidentId,
    (target) => new FileImport(filePicker, target, clock.getMonotonicMs),
  );
  const state = useStore(fileImport.state);
  // Each step's main button is replaced by Cancel, which a double tap must not reach.
  const guardPress = useRepeatPressGuard();
  const heading = createImportHeading('Import a file', incidentId);
  const chooseFiles = (): Promise<void> => fileImport.importFiles();
  const cancelImport = (): void => guardPress(() => fileImport.cancel());
  // The list of dives reloads on focus, so it must not appear until the rollback has ended.
  usePreventRemove(state.step === 'saving', ({ data: { action } }) =>
    guardPress(() => fileImport.cancel().then(() => navigation.dispatch(action))),
  );

  switch (state.step) {
    case 'start':
      return (
        <FileInstructions
          heading={heading}
          lastAttempt={state.lastAttempt}
          onChoose={chooseFiles}
        />
      );
    case 'reading':
      return (
        <ImportProgress
          heading={heading}
          icon="document-text-outline"
          title="Reading the file"
          message={state.fileName}
          progress={{
            fraction: state.fraction,
            label: `${formatCount(state.diveCount, 'dive')} found`,
          }}
          onCancel={cancelImport}
        />
      );
    case 'confirming_date':
      return (
        <DateQuestion
          heading={heading}
          fileName={state.fileName}
          dives={state.dives}
          onConfirm={(answer) => guardPress(() => state.confirm(answer))}
        />
      );
    case 'choosing':
      return (
        <DiveSelection
          heading={heading}
          choices={state.choices}
          onConfirm={(answer) => guardPress(() => state.confirm(answer))}
        />
      );
    case 'saving':
      return (
        <ImportProgress
          heading={heading}
          icon="download-outline"
          title="Saving the dives"
          message="Dives that are already saved are skipped."
          progress={{
            fraction: state.savedCount / state.totalCount,
            label: `${state.savedCount} of ${state.totalCount}`,
          }}
          onCancel={cancelImport}
        />
      );
    case 'rejected':
      return <FileRejection heading={heading} files={state.files} onChoose={chooseFiles} />;
    case 'finished':
      return (
        <ImportResult
          heading={heading}
          report={state.report}
          failure={state.failure}
          missingCount={state.unsavedDives.length}
          retryLabel="Try again"
          onRetry={() => guardPress(() => fileImport.retrySave())}
          onUndo={target.removeDives}
        />
      );
  }
}
