import { pipeline } from 'node:stream/promises';
import { createExportLink, openExportArchive } from '../services/dataExport.js';

export const createExport = async ({ context, user }, response) => {
    response.status(201).json(await createExportLink(context, user));
};

export const downloadExport = async ({ context, params, query }, response) => {
    const archive = await openExportArchive(context, params.id, query);
    response.attachment('matside-export.zip').set('Cache-Control', 'no-store');
    await Promise.all([pipeline(archive, response), archive.finalize()]);
};
