import { createReadStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import type { Context } from '../../context.ts';
import { NotFoundError, PayloadTooLargeError, ValidationError } from '../../http/problems.ts';
import type { StoredFile } from '../../http/responses.ts';
import { writeIntoStorage } from '../../storage/files.ts';
import { deleteManualRow, hasManual, insertManual } from './repository.ts';
import { type Manual, MAX_MANUAL_BYTES, type NewManual } from './schemas.ts';

export const PDF_MEDIA_TYPE = 'application/pdf';

// PDF readers accept the end-of-file marker anywhere in this many trailing bytes.
const TRAILER_BYTES = 1024;

function getRelativePath(id: string): string {
  return path.join('manuals', `${id}.pdf`);
}

async function validatePdf(filePath: string, sizeBytes: number): Promise<void> {
  if (sizeBytes > MAX_MANUAL_BYTES) throw new PayloadTooLargeError(MAX_MANUAL_BYTES);

  const fileType = await fileTypeFromFile(filePath);
  if (fileType?.mime !== PDF_MEDIA_TYPE) {
    throw new ValidationError([{ path: 'file', message: 'Expected a PDF file' }]);
  }

  const start = Math.max(0, sizeBytes - TRAILER_BYTES);
  const trailer = await buffer(createReadStream(filePath, { start }));
  if (!trailer.includes('%%EOF')) {
    throw new ValidationError([{ path: 'file', message: 'The PDF is truncated: no %%EOF marker' }]);
  }
}

/** Stores a copy of the PDF at `filePath`; the original stays in place. */
export async function createManual(
  { config, database }: Context,
  newManual: NewManual,
  filePath: string,
): Promise<Manual> {
  const { size } = await stat(filePath);
  await validatePdf(filePath, size);

  // The row commits after the file is durable, so that a listed manual can always be downloaded.
  return database.transaction().execute(async (transaction) => {
    const manual = await insertManual(transaction, newManual, size);
    await writeIntoStorage(config, createReadStream(filePath), getRelativePath(manual.id));
    return manual;
  });
}

export async function deleteManual({ config, database }: Context, id: string): Promise<void> {
  if (!(await deleteManualRow(database, id))) throw new NotFoundError('Manual', id);
  await rm(path.join(config.mediaDirectory, getRelativePath(id)), { force: true });
}

export async function getManualFile({ database }: Context, id: string): Promise<StoredFile> {
  if (!(await hasManual(database, id))) throw new NotFoundError('Manual', id);
  return { relativePath: getRelativePath(id), mediaType: PDF_MEDIA_TYPE };
}
