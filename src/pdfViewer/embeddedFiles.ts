/** Reads a file that `scripts/buildPdfViewer.ts` embedded in the page. */
export function readEmbeddedFile(fileName: string): Uint8Array<ArrayBuffer> {
  const base64 = document.getElementById(fileName)?.textContent;
  if (!base64) throw new Error(`The viewer page does not embed ${fileName}`);

  // Uint8Array.from iterates a string by code point, which is slow for 1 MB.
  const binaryString = atob(base64);
  return new Uint8Array(binaryString.length).map((_byte, index) => binaryString.charCodeAt(index));
}

/** pdf.js's `BinaryDataFactory`: supplies CMaps, fonts and decoders without a request. */
export class EmbeddedDataFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return Promise.resolve(filename).then(readEmbeddedFile);
  }
}
