import type {
  EmployeeCreate,
  EmployeeResponse,
  EmployeeUpdate,
} from '../../redux/api/generatedApi';
import { MODEL_ID } from '../face/faceVector';
import { hashPin } from '../pin/pinHash';
import { type EmployeeFormValues, getInitialValues } from './employeeForm';

/** Increment this whenever the meaning of a `people:consent` text changes. */
const CONSENT_VERSION = 1;
const DETAIL_FIELDS = [
  'name',
  'number',
  'department',
  'email',
  'active',
  'hasOvernightShifts',
] as const;

function getConsentFields(nowMs: number): Pick<EmployeeCreate, 'consentAt' | 'consentVersion'> {
  return { consentAt: new Date(nowMs).toISOString(), consentVersion: CONSENT_VERSION };
}

function getFaceFields({
  captures,
  isPinOnly,
}: EmployeeFormValues): Pick<EmployeeCreate, 'templates' | 'modelId'> {
  // An empty list would withdraw the stored templates.
  return isPinOnly || captures.length === 0
    ? {}
    : { templates: captures.map(capture => capture.template), modelId: MODEL_ID };
}

export async function buildCreateRequest(
  siteId: string,
  values: EmployeeFormValues,
  nowMs: number,
): Promise<EmployeeCreate> {
  return {
    siteId,
    name: values.name,
    number: values.number,
    department: values.department || null,
    email: values.email || null,
    active: values.active,
    hasOvernightShifts: values.hasOvernightShifts,
    pinHash: await hashPin(values.pin),
    ...getConsentFields(nowMs),
    ...getFaceFields(values),
  };
}

/** Omits unchanged fields, so that another admin's concurrent change is kept. */
export async function buildUpdateRequest(
  employee: EmployeeResponse,
  values: EmployeeFormValues,
  nowMs: number,
): Promise<EmployeeUpdate> {
  const initialValues = getInitialValues(employee);
  const changedFields = DETAIL_FIELDS.filter(field => values[field] !== initialValues[field]);
  return {
    ...Object.fromEntries(
      changedFields.map(field => [field, values[field] === '' ? null : values[field]]),
    ),
    ...(values.pin !== '' && { pinHash: await hashPin(values.pin) }),
    ...(values.hasConsent && getConsentFields(nowMs)),
    ...getFaceFields(values),
  };
}
