import { listVisiblePhotos, recordPhoto, removePhoto, revisePhoto } from '../services/photos.js';

export const listPhotos = async ({ context, user, query }, response) => {
    response.json(await listVisiblePhotos(context, user, query));
};

export const createPhoto = async ({ context, user, body }, response) => {
    response.status(201).json(await recordPhoto(context, user, body));
};

export const updatePhoto = async ({ context, user, params, body }, response) => {
    response.json(await revisePhoto(context, user, params.id, body));
};

export const deletePhoto = async ({ context, user, params }, response) => {
    await removePhoto(context, user, params.id);
    response.status(204).end();
};
