import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { showToast } from '../../components/states/toast';
import { usePlatform } from '../../context/RuntimeContext';
import { exportPdf } from '../../services/documentService';

type ExportAction = 'share' | 'print';

type PdfExport = {
  pendingAction: ExportAction | null;
  startExport: (action: ExportAction) => void;
};

/** Hands a stored PDF to the share sheet or the print dialog under the name `fileName`. */
export function usePdfExport(localPath: string, fileName: string): PdfExport {
  const platform = usePlatform();
  // Both dialogs throw on a concurrent call, and a double tap precedes the disabling render.
  const isExportingRef = useRef(false);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (action: ExportAction) => {
      const { sharePdf, printPdf } = platform.documents;
      const exportPath = await exportPdf(platform, localPath, fileName);
      await (action === 'share' ? sharePdf(exportPath) : printPdf(exportPath));
    },
    onError: (_error, action) => showToast(`Couldn't ${action} this document. Try again.`),
    onSettled: () => {
      isExportingRef.current = false;
    },
  });

  function startExport(action: ExportAction): void {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    mutate(action);
  }

  return { pendingAction: isPending ? variables : null, startExport };
}
