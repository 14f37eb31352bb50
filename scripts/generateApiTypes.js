// Writes the app's API types from the server's contract. With --check, fails if the file is out of date.
import { readFile, writeFile } from 'node:fs/promises';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { loadContract } from '../backend/src/contract.js';

const outputUrl = new URL('../mobile/src/api/schema.d.ts', import.meta.url);
const types =
    COMMENT_HEADER + astToString(await generateTypes(loadContract(), { defaultNonNullable: false }));

if (!process.argv.includes('--check')) {
    await writeFile(outputUrl, types);
} else if ((await readFile(outputUrl, 'utf8')) !== types) {
    console.error('mobile/src/api/schema.d.ts differs from backend/openapi/. Run `npm run generate:api`.');
    process.exitCode = 1;
}
