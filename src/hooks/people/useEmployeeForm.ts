import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  type EmployeeResponse,
  useCreateEmployeeMutation,
  useUpdateEmployeeMutation,
} from '../../redux/api/generatedApi';
import {
  createEmployeeSchema,
  type EmployeeFormValues,
  getInitialValues,
} from '../../services/employee/employeeForm';
import { buildCreateRequest, buildUpdateRequest } from '../../services/employee/employeeRequests';
import { useDevice } from '../useServices';
import { useCurrentSite } from '../useSession';

interface EmployeeFormBinding {
  form: UseFormReturn<EmployeeFormValues>;
  /** Rejects with an `ApiError`. */
  saveEmployee: (values: EmployeeFormValues) => Promise<EmployeeResponse>;
}

/** `employee` is null for a new employee. A refetch updates only the fields that are unedited. */
export function useEmployeeForm(employee: EmployeeResponse | null): EmployeeFormBinding {
  const { clock } = useDevice();
  const site = useCurrentSite();
  const [createEmployee] = useCreateEmployeeMutation();
  const [updateEmployee] = useUpdateEmployeeMutation();
  const form = useForm<EmployeeFormValues>({
    resolver: zodResolver(createEmployeeSchema(employee)),
    values: useMemo(() => getInitialValues(employee), [employee]),
    resetOptions: { keepDirtyValues: true },
  });

  async function saveEmployee(values: EmployeeFormValues): Promise<EmployeeResponse> {
    if (employee) {
      const employeeUpdate = await buildUpdateRequest(employee, values, clock.getEpochMs());
      return updateEmployee({ id: employee.id, employeeUpdate }).unwrap();
    }
    const employeeCreate = await buildCreateRequest(site.id, values, clock.getEpochMs());
    return createEmployee({ employeeCreate }).unwrap();
  }

  return { form, saveEmployee };
}
