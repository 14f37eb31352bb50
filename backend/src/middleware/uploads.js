/** Returns the multer options for multipart operations. */
export const getUploadOptions = () => false;
