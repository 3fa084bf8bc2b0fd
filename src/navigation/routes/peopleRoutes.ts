import { EmployeeEditorScreen } from '../../screens/people/editor/EmployeeEditorScreen';
import { EmployeeImportScreen } from '../../screens/people/import/EmployeeImportScreen';

export const peopleRoutes = {
  EmployeeEditor: EmployeeEditorScreen,
  EmployeeImport: EmployeeImportScreen,
};
