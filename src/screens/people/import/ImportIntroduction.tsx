import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Badge } from '../../../components/display/Badge';
import { IconText } from '../../../components/display/IconText';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Text } from '../../../components/text/Text';
import { FIELD_ICONS } from '../fieldIcons';
import { ImportFrame } from './ImportFrame';

const COLUMNS = [
  { field: 'number', isRequired: true },
  { field: 'name', isRequired: true },
  { field: 'department', isRequired: false },
  { field: 'email', isRequired: false },
] as const;

interface ImportIntroductionProps {
  banner: ReactNode;
  isLoading: boolean;
  onChooseFile: () => void;
}

export function ImportIntroduction({
  banner,
  isLoading,
  onChooseFile,
}: ImportIntroductionProps): ReactElement {
  const { t } = useTranslation('people');
  return (
    <ImportFrame
      footer={
        <Button
          icon={FileUp}
          label={t('import.chooseFile')}
          isLoading={isLoading}
          onPress={onChooseFile}
        />
      }
    >
      {banner}
      <ScrollColumn>
        <Text>{t('import.introMessage')}</Text>
        <RowGroup>
          {COLUMNS.map(({ field, isRequired }) => (
            <ListRow
              key={field}
              icon={FIELD_ICONS[field]}
              title={t(`import.example.${field}`)}
              subtitle={t(`import.example.${field}Hint`)}
              trailing={isRequired && <Badge tone="success" label={t('import.example.required')} />}
            />
          ))}
        </RowGroup>
        <IconText variant="label" icon={RefreshCw} text={t('import.updateNote')} />
        <IconText variant="label" icon={UserRoundPlus} text={t('import.enrolmentNote')} />
        <IconText variant="label" icon={FileSpreadsheet} text={t('import.limitNote')} />
      </ScrollColumn>
    </ImportFrame>
  );
}
