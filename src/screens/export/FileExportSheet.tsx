import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { useToast } from '../../components/feedback/ToastProvider';
import { OptionRow } from '../../components/inputs/OptionRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Sheet, type SheetProps } from '../../components/sheets/Sheet';
import { useErrorText } from '../../hooks/useErrorText';
import { type ExportFormat, type ExportRequest, useFileExport } from '../../hooks/useFileExport';

const FORMATS = [
  { value: 'xlsx', icon: FileSpreadsheet },
  { value: 'csv', icon: FileText },
] as const;

interface FileExportSheetProps
  extends
    Pick<SheetProps, 'children' | 'onClose' | 'subtitle' | 'title'>,
    Omit<ExportRequest, 'format'> {
  isDisabled?: boolean;
}

export function FileExportSheet({
  url,
  params,
  baseName,
  isDisabled,
  children,
  ...sheetProps
}: FileExportSheetProps): ReactElement {
  const { t } = useTranslation('attendance');
  const getErrorText = useErrorText('attendance');
  const showToast = useToast();
  const { exportFile, isExporting, error } = useFileExport();
  const [format, setFormat] = useState<ExportFormat>('xlsx');

  async function shareFile(): Promise<void> {
    if (await exportFile({ url, params, baseName, format })) {
      showToast(t('fileExport.done'));
      sheetProps.onClose();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {error && <Banner message={getErrorText(error)} />}
          <Button
            icon={Share}
            label={t('fileExport.submit')}
            isLoading={isExporting}
            isDisabled={isDisabled}
            onPress={() => void shareFile()}
          />
        </>
      }
    >
      {children}
      <RowGroup>
        {FORMATS.map(({ value, icon }) => (
          <OptionRow
            key={value}
            icon={icon}
            label={t(`fileExport.${value}.label`)}
            description={t(`fileExport.${value}.description`)}
            isSelected={format === value}
            onPress={() => setFormat(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
