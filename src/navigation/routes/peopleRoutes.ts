import { EmployeeEditorScreen } from '../../screens/people/editor/EmployeeEditorScreen';
import { EmployeeImportScreen } from '../../screens/people/import/EmployeeImportScreen';
import { PeopleScreen } from '../../screens/people/list/PeopleScreen';

export const peopleTabScreen = PeopleScreen;

export const peopleRoutes = {
  EmployeeEditor: EmployeeEditorScreen,
  EmployeeImport: EmployeeImportScreen,
};
