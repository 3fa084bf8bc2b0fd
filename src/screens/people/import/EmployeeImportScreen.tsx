import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { useEmployeeImport } from '../../../hooks/people/useEmployeeImport';
import { useErrorText } from '../../../hooks/useErrorText';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportPreview } from './ImportPreview';
import { ImportSummary } from './ImportSummary';

export function EmployeeImportScreen(): ReactElement {
  const { t } = useTranslation('people');
  const getErrorText = useErrorText('people');
  const { upload, isBusy, error, chooseFile, saveRows } = useEmployeeImport();
  // The server sends `file.<row number>` when one row makes the whole file unusable.
  const rowNumber = error?.field?.split('.')[1];
  const errorBanner = error && (
    <Banner
      message={getErrorText(error)}
      detail={rowNumber && t('import.rowNumber', { rowNumber })}
    />
  );

  if (!upload) {
    return <ImportIntroduction banner={errorBanner} isLoading={isBusy} onChooseFile={chooseFile} />;
  }
  if (upload.isSaved) {
    return <ImportSummary rows={upload.result.rows} />;
  }
  return (
    <ImportPreview
      fileName={upload.file.fileName}
      result={upload.result}
      banner={errorBanner}
      isSaving={isBusy}
      onChangeFile={chooseFile}
      onSave={saveRows}
    />
  );
}
