import { useState } from 'react';

import type { PickedDocument } from '../../device/Device';
import { generatedApi, type ImportResult } from '../../redux/api/generatedApi';
import { type ApiError, toApiError } from '../../services/api/apiError';
import { MAX_FILE_BYTES, uploadStaffList } from '../../services/employee/staffListImport';
import { useServices } from '../useServices';
import { useCurrentSite } from '../useSession';
import { useAppDispatch } from '../useStore';

interface Upload {
  file: PickedDocument;
  result: ImportResult;
  isSaved: boolean;
}

interface EmployeeImport {
  upload: Upload | null;
  isBusy: boolean;
  error: ApiError | null;
  chooseFile: () => void;
  saveRows: (skipErrors: boolean) => void;
}

export function useEmployeeImport(): EmployeeImport {
  const { device, staffClient } = useServices();
  const dispatch = useAppDispatch();
  const siteId = useCurrentSite().id;
  const [upload, setUpload] = useState<Upload | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);

  function runTask(task: () => Promise<void>): void {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    setError(null);
    task()
      .catch(cause => setError(toApiError(cause)))
      .finally(() => setIsBusy(false));
  }

  async function previewFile(): Promise<void> {
    const file = await device.documents.pickSpreadsheet();
    if (!file) {
      return;
    }
    setUpload(null);
    if (file.byteCount !== null && file.byteCount > MAX_FILE_BYTES) {
      setError({ status: null, code: 'payloadTooLarge' });
      return;
    }
    const result = await uploadStaffList(staffClient, file, { siteId, dryRun: true });
    setUpload({ file, result, isSaved: false });
  }

  async function saveFile(file: PickedDocument, skipErrors: boolean): Promise<void> {
    const result = await uploadStaffList(staffClient, file, { siteId, dryRun: false, skipErrors });
    dispatch(generatedApi.util.invalidateTags(['employees']));
    setUpload({ file, result, isSaved: true });
  }

  return {
    upload,
    isBusy,
    error,
    chooseFile: () => runTask(previewFile),
    saveRows: skipErrors => upload && runTask(() => saveFile(upload.file, skipErrors)),
  };
}
