import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { apiClient } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';
import { useSingleFlightMutation } from '@console/hooks/useSingleFlightMutation';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const IMPORT_TIMEOUT_MS = 300_000;
const WORKBOOK_NAME_PATTERN = /\.(xlsx?|ods|numbers)$/i;

function getFileError(file) {
  if (WORKBOOK_NAME_PATTERN.test(file.name))
    return `${file.name} is a workbook. Save it as CSV UTF-8, then choose that file.`;
  if (file.size === 0) return `${file.name} is empty. Choose another file.`;
  return file.size > MAX_FILE_BYTES ? `${file.name} is over 20 MB. Split it into smaller files.` : null;
}

async function sendFile({ file, dateOrder }, isPreview) {
  const { data } = await apiClient.post('/dispatch/job-imports', file, {
    params: { isPreview, dateOrder },
    headers: { 'Content-Type': 'text/csv' },
    timeout: IMPORT_TIMEOUT_MS,
  });
  return data;
}

/** Previews a file, then imports it. `result` is the latest JobImport for the chosen file and date order. */
export function useJobImport() {
  const queryClient = useQueryClient();
  const [fileError, setFileError] = useState(null);
  const preview = useMutation({ mutationFn: (upload) => sendFile(upload, true) });
  const commit = useSingleFlightMutation({
    mutationFn: (upload) => sendFile(upload, false),
    onSuccess: () =>
      [queryKeys.jobLists, queryKeys.boards].forEach((queryKey) => queryClient.invalidateQueries({ queryKey })),
  });
  const upload = preview.variables;

  function previewUpload(nextUpload) {
    commit.reset();
    preview.mutate(nextUpload);
  }

  function resetImport() {
    preview.reset();
    commit.reset();
  }

  function chooseFile(file) {
    const error = getFileError(file);
    setFileError(error);
    if (!error) previewUpload({ file });
  }

  return {
    file: upload?.file,
    dateOrder: upload?.dateOrder,
    fileError,
    result: commit.data ?? preview.data,
    previewError: preview.error,
    importError: commit.error,
    isImporting: commit.isPending,
    chooseFile,
    chooseDateOrder: (dateOrder) => previewUpload({ ...upload, dateOrder }),
    retryPreview: () => previewUpload(upload),
    importFile: () => commit.mutate(upload),
    resetImport,
  };
}
