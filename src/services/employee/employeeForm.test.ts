import { createFakeEmployee } from '../../../dev/fakeApi/peopleRoutes';
import type { EmployeeResponse } from '../../redux/api/generatedApi';
import { createEmployeeSchema, type EmployeeFormValues, getInitialValues } from './employeeForm';

const VALID_VALUES = { name: 'Ben', number: '7', pin: '4821', isPinOnly: true, hasConsent: true };
const IMPORTED_EMPLOYEE = createFakeEmployee({ consentAt: null, modelId: null });

function listInvalidFields(employee: EmployeeResponse | null, values: Partial<EmployeeFormValues>) {
  const { error } = createEmployeeSchema(employee).safeParse({
    ...getInitialValues(employee),
    ...values,
  });
  return error?.issues.flatMap(issue => issue.path) ?? [];
}

test('an empty form reports every required field at once', () => {
  expect(listInvalidFields(null, {})).toEqual(['name', 'number', 'pin', 'hasConsent']);
});

test.each(['123', '1234567', '12a4', '12 34'])('the PIN "%s" is invalid', pin => {
  expect(listInvalidFields(null, { ...VALID_VALUES, pin })).toEqual(['pin']);
});

test('an incomplete e-mail address is invalid', () => {
  expect(listInvalidFields(null, { ...VALID_VALUES, email: 'ben@' })).toEqual(['email']);
});

test('a new employee needs captures unless PIN only', () => {
  expect(listInvalidFields(null, { ...VALID_VALUES, isPinOnly: false })).toEqual(['captures']);
});

test('an imported person can be edited without consent', () => {
  expect(listInvalidFields(IMPORTED_EMPLOYEE, { active: false })).toEqual([]);
});

test('an imported person gets no PIN without consent', () => {
  expect(listInvalidFields(IMPORTED_EMPLOYEE, { pin: '4821' })).toEqual(['hasConsent']);
});

test('a PIN-only employee needs a new consent for face data', () => {
  expect(listInvalidFields(createFakeEmployee({ modelId: null }), { isPinOnly: false })).toEqual([
    'hasConsent',
  ]);
});

test('an employee with outdated templates can be edited without captures', () => {
  expect(listInvalidFields(createFakeEmployee({ modelId: 'earlier-model' }), {})).toEqual([]);
});
