import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { SplitSummary } from '../../../components/display/SplitSummary';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Card } from '../../../components/layout/Card';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import type { ImportRow } from '../../../redux/api/generatedApi';
import { countActions } from '../../../services/employee/staffListImport';
import { ImportFrame } from './ImportFrame';

const REPORTED_ACTIONS = ['create', 'update', 'error'] as const;

export function ImportSummary({ rows }: { rows: ImportRow[] }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useNavigation();
  const counts = countActions(rows);
  const items = REPORTED_ACTIONS.map(action => ({
    label: t(`import.results.${action}`),
    value: String(counts[action]),
  }));
  return (
    <ImportFrame>
      <ScrollColumn>
        <EmptyState
          icon={Check}
          title={t('import.doneTitle')}
          message={counts.create > 0 ? t('import.doneMessage') : undefined}
        >
          <Card>
            <SplitSummary items={items} />
          </Card>
          <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollColumn>
    </ImportFrame>
  );
}
