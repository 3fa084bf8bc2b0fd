import { useState } from 'react';

import { type ApiError, toApiError } from '../services/api/apiError';
import { FILE_TRANSFER_TIMEOUT_MS } from '../services/api/httpClient';
import { useServices } from './useServices';

const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export type ExportFormat = keyof typeof MIME_TYPES;

export interface ExportRequest {
  url: string;
  params: Record<string, string | undefined>;
  format: ExportFormat;
  /** The file name without its extension. */
  baseName: string;
}

interface FileExport {
  /** Resolves with whether the file reached the share sheet. */
  exportFile(request: ExportRequest): Promise<boolean>;
  isExporting: boolean;
  error: ApiError | null;
}

export function useFileExport(): FileExport {
  const { device, staffClient } = useServices();
  const [isExporting, setIsExporting] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);

  async function exportFile({ url, params, format, baseName }: ExportRequest): Promise<boolean> {
    setIsExporting(true);
    setError(null);
    try {
      const { data } = await staffClient.request<ArrayBuffer>({
        url,
        params: { ...params, format },
        responseType: 'arraybuffer',
        timeout: FILE_TRANSFER_TIMEOUT_MS,
      });
      await device.documents.shareFile({
        fileName: `${baseName}.${format}`,
        mimeType: MIME_TYPES[format],
        content: new Uint8Array(data),
      });
      return true;
    } catch (caughtError) {
      setError(toApiError(caughtError));
      return false;
    } finally {
      setIsExporting(false);
    }
  }

  return { exportFile, isExporting, error };
}
