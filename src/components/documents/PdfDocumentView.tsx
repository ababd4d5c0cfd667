import type { ReactElement } from 'react';
import { usePdfFile } from '../../hooks/documents/usePdfFile';
import { HeaderBar } from '../layout/HeaderBar';
import { Screen } from '../layout/Screen';
import { ResourceContent } from '../states/ResourceContent';
import { PdfLoadingState } from './PdfLoadingState';
import { PdfReader } from './PdfReader';

type Props = {
  /** The PDF's path on the server, such as a report's `pdfPath`. */
  path: string;
  title: string;
  /** The name of a shared or printed copy, with or without `.pdf`. */
  fileName: string;
};

/** A full screen that downloads, shows, shares and prints a PDF. Once opened, it works offline. */
export function PdfDocumentView({ path, title, fileName }: Props): ReactElement {
  const file = usePdfFile(path);
  return (
    <Screen>
      <HeaderBar title={title} />
      <ResourceContent resource={file} skeleton={<PdfLoadingState progress={file.progress} />}>
        {(localPath) => (
          <PdfReader
            key={localPath}
            localPath={localPath}
            fileName={fileName}
            onDownloadAgain={file.downloadAgain}
          />
        )}
      </ResourceContent>
    </Screen>
  );
}
