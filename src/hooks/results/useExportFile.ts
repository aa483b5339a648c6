import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { getErrorMessage } from '@/services/api/apiErrors';
import { exportCodebook, exportResults } from '@/services/api/generated/sdk.gen';

const EXPORT_OPERATIONS = { results: exportResults, codebook: exportCodebook };
// The timeout covers the whole download, and an export can hold 100,000 answers.
const EXPORT_TIMEOUT_MS = 120_000;
const BYTE_ORDER_MARK = '\uFEFF';

export type ExportKind = keyof typeof EXPORT_OPERATIONS;

interface FileExport {
  exportFile: (kind: ExportKind) => void;
  pendingKind: ExportKind | undefined;
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Decoding the response can drop the mark, without which Excel does not read the file as UTF-8. */
function restoreByteOrderMark(text: string): string {
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}

/** Downloads one of a project's CSV files and opens the system's share sheet with it. */
export function useExportFile(projectId: string): FileExport {
  const { t } = useTranslation('results');
  const { shareFile } = useDeviceServices();
  const { mutate, isPending, variables, error, reset } = useMutation({
    mutationFn: async (kind: ExportKind) => {
      const { data } = await EXPORT_OPERATIONS[kind]({ path: { id: projectId }, timeout: EXPORT_TIMEOUT_MS });
      await shareFile({ fileName: `${kind}.csv`, mimeType: 'text/csv', content: restoreByteOrderMark(data) });
    },
  });

  function getFailureMessage(): string {
    return isAxiosError(error) ? getErrorMessage(error) : t('export.shareFailed');
  }

  return {
    exportFile: mutate,
    pendingKind: isPending ? variables : undefined,
    errorMessage: error ? getFailureMessage() : undefined,
    clearError: () => {
      if (error) reset();
    },
  };
}
