const MAX_IMAGE_SIZE = 1600;
const JPEG_QUALITY = 0.8;

/** Resolves to the URL of the file chosen in the browser's dialog, or to null. */
const selectFile = accept =>
    new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept });
        input.onchange = () => resolve(URL.createObjectURL(input.files[0]));
        input.oncancel = () => resolve(null);
        input.click();
    });

const fetchBlob = async uri => (await fetch(uri)).blob();

/** Returns a JPEG data URL of the centre of the image, by default in its own proportions. */
const redrawImage = async (uri, aspectRatio) => {
    const image = await createImageBitmap(await fetchBlob(uri));
    const width = aspectRatio ? Math.min(image.width, image.height * aspectRatio) : image.width;
    const height = aspectRatio ? width / aspectRatio : image.height;
    const scale = Math.min(1, MAX_IMAGE_SIZE / Math.max(width, height));
    const canvas = Object.assign(document.createElement('canvas'), {
        width: width * scale,
        height: height * scale,
    });
    const context = canvas.getContext('2d');
    context.scale(scale, scale);
    context.drawImage(image, (width - image.width) / 2, (height - image.height) / 2);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
};

/** Needs a browser. A Jest test replaces the functions that it reaches. */
export const createMediaPicker = () => ({
    selectImage: () => selectFile('image/*'),
    selectVideo: () => selectFile('video/*'),
    cropImage: redrawImage,
    compressImage: async uri => ({ uri: await redrawImage(uri), name: 'photo.jpg', type: 'image/jpeg' }),
    compressVideo: async (uri, onProgress) => {
        onProgress?.(1);
        return { uri, name: 'video.mp4', type: 'video/mp4' };
    },
});
