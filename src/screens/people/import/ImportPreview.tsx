import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Checkbox } from '../../../components/inputs/Checkbox';
import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { ItemList } from '../../../components/lists/ItemList';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Text } from '../../../components/text/Text';
import type { ImportAction, ImportResult } from '../../../redux/api/generatedApi';
import { countActions } from '../../../services/employee/staffListImport';
import { ImportFrame } from './ImportFrame';
import { PreviewRow } from './PreviewRow';

const FILTERS = ['all', 'error', 'create', 'update', 'unchanged'] as const;

interface ImportPreviewProps {
  fileName: string;
  result: ImportResult;
  banner: ReactNode;
  isSaving: boolean;
  onChangeFile: () => void;
  onSave: (skipErrors: boolean) => void;
}

export function ImportPreview({
  fileName,
  result: { rows, ignoredColumns },
  banner,
  isSaving,
  onChangeFile,
  onSave,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation('people');
  const counts = useMemo(() => ({ ...countActions(rows), all: rows.length }), [rows]);
  const [filter, setFilter] = useState<ImportAction | 'all'>(counts.error > 0 ? 'error' : 'all');
  const [skipErrors, setSkipErrors] = useState(false);
  const visibleRows = useMemo(
    () => rows.filter(row => filter === 'all' || row.action === filter),
    [filter, rows],
  );
  const changeCount = counts.create + counts.update;
  const filterOptions = FILTERS.filter(value => counts[value] > 0).map(value => ({
    value,
    label: t(`import.filters.${value}`),
    count: counts[value],
  }));

  const header = (
    <>
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          title={fileName}
          subtitle={t('import.rowCount', { count: rows.length })}
          action={
            <Button
              variant="secondary"
              size="small"
              label={t('import.changeFile')}
              onPress={onChangeFile}
            />
          }
        />
      </RowGroup>
      {ignoredColumns.length > 0 && (
        <Text variant="caption" color="textMuted" numberOfLines={3}>
          {t('import.ignoredColumns', { columns: ignoredColumns.join(', ') })}
        </Text>
      )}
      <ChipGroup
        isWrapping
        label={t('import.filterLabel')}
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const footer = (
    <>
      {counts.error > 0 && changeCount > 0 && (
        <Checkbox
          label={t('import.skipErrors', { count: counts.error })}
          description={t('import.skipErrorsHint')}
          value={skipErrors}
          onChange={setSkipErrors}
        />
      )}
      <Button
        label={
          changeCount > 0 ? t('import.submit', { count: changeCount }) : t('import.nothingToImport')
        }
        isDisabled={changeCount === 0 || (counts.error > 0 && !skipErrors)}
        isLoading={isSaving}
        onPress={() => onSave(skipErrors)}
      />
    </>
  );

  return (
    <ImportFrame footer={footer}>
      {banner}
      <ItemList
        items={visibleRows}
        getKey={row => String(row.rowNumber)}
        renderItem={row => <PreviewRow row={row} />}
        header={header}
      />
    </ImportFrame>
  );
}
