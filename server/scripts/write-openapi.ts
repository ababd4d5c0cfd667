import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/openapi.ts';
import { routes } from '../src/routes.ts';

const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`);
