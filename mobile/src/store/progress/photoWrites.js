import { uploadMedia } from '../../api/media';
import { createPhoto, deletePhoto, updatePhoto } from '../../api/photos';
import { photos } from './collections';

export const photoWriteTypes = {
    // Until the server reports it, the photo has a local `file` in place of a `mediaKey`.
    createPhoto: {
        isCreate: true,
        sender: 'upload',
        send: async ({ file, ...photo }, { fileStore }) => {
            const { key } = await uploadMedia(file, fileStore);
            await createPhoto({ ...photo, mediaKey: key });
        },
        apply: (records, photo) => {
            if (!photos.find(records, photo.id)) {
                photos.set(records, photo);
            }
        },
        cleanUp: ({ file }, { fileStore }) => fileStore.remove(file),
        describe: () => 'Progress photo',
        correctionScreen: 'PhotoForm',
    },
    updatePhoto: {
        send: updatePhoto,
        apply: (records, { id, ...changes }) => photos.update(records, id, changes),
        describe: () => 'Change to a progress photo',
    },
    deletePhoto: {
        send: deletePhoto,
        apply: (records, { id }) => photos.remove(records, id),
        describe: () => 'Delete a progress photo',
    },
};
