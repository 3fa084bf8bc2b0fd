import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/display/Avatar';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { SearchField } from '../../../components/inputs/SearchField';
import { ItemList } from '../../../components/lists/ItemList';
import { ListRow } from '../../../components/lists/ListRow';
import { getPagingProps } from '../../../components/lists/pagingProps';
import { Sheet } from '../../../components/sheets/Sheet';
import { type NamedEmployee } from '../../../hooks/attendance/useAttendanceText';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useListEmployeePagesInfiniteQuery } from '../../../redux/api/peopleApi';
import { createBlankPunchValues } from '../../../services/attendance/punchSchemas';
import { joinDetails } from '../../../services/text/joinDetails';
import { NoSearchResults } from '../NoSearchResults';
import { PunchFormSheet } from './PunchFormSheet';

export function AddPunchSheet(props: { date: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('attendance');
  const [employee, setEmployee] = useState<NamedEmployee | null>(null);
  return employee ? (
    <PunchFormSheet
      title={t('addPunch')}
      employee={employee}
      initialValues={createBlankPunchValues('in', props.date)}
      onClose={props.onClose}
    />
  ) : (
    <EmployeePickerSheet onSelect={setEmployee} onClose={props.onClose} />
  );
}

interface EmployeePickerSheetProps {
  onSelect: (employee: NamedEmployee) => void;
  onClose: () => void;
}

function EmployeePickerSheet({ onSelect, onClose }: EmployeePickerSheetProps): ReactElement {
  const { t } = useTranslation('attendance');
  const getErrorText = useErrorText('attendance');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useListEmployeePagesInfiniteQuery({ siteId: useCurrentSite().id, search });
  const emptyState =
    search === '' ? (
      <EmptyState
        icon={UsersRound}
        title={t('picker.emptyTitle')}
        message={t('picker.emptyMessage')}
      />
    ) : (
      <NoSearchResults search={search} onClear={() => setSearchText('')} />
    );

  return (
    <Sheet hasList title={t('picker.title')} onClose={onClose}>
      <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      <QueryContent query={{ ...query, data: query.currentData }} getErrorText={getErrorText}>
        {({ pages }) => (
          <ItemList
            items={pages.flatMap(page => page.items)}
            getKey={employee => employee.id}
            renderItem={({ id, name, number, department }) => (
              <ListRow
                hasChevron
                title={name}
                subtitle={joinDetails(number, department)}
                leading={<Avatar name={name} />}
                onPress={() =>
                  onSelect({ employeeId: id, employeeName: name, isEmployeeRemoved: false })
                }
              />
            )}
            emptyState={emptyState}
            {...getPagingProps(query)}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
