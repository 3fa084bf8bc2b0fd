import type { PickedDocument } from '../../device/Device';
import type {
  ImportAction,
  ImportEmployeesApiArg,
  ImportResult,
  ImportRow,
} from '../../redux/api/generatedApi';
import { FILE_TRANSFER_TIMEOUT_MS } from '../api/httpClient';
import type { StaffClient } from '../api/staffClient';

/** The server's limit. Checking it first saves the upload of a file that would be refused. */
export const MAX_FILE_BYTES = 10 * 1024 * 1024;

export async function uploadStaffList(
  staffClient: StaffClient,
  file: PickedDocument,
  params: Omit<ImportEmployeesApiArg, 'bodyImportEmployees'>,
): Promise<ImportResult> {
  const data = new FormData();
  data.append('file', file.formFile as Blob);
  const response = await staffClient.request<ImportResult>({
    method: 'POST',
    url: '/employees/import',
    params,
    data,
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return response.data;
}

export function countActions(rows: ImportRow[]): Record<ImportAction, number> {
  const counts = { error: 0, create: 0, update: 0, unchanged: 0 };
  for (const row of rows) {
    counts[row.action] += 1;
  }
  return counts;
}
