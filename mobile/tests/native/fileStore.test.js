import * as fileSystem from '@dr.pogodin/react-native-fs';
import fileStore from '../../src/native/fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
    DocumentDirectoryPath: '/documents',
    copyFile: jest.fn(),
    downloadFile: jest.fn(),
    exists: jest.fn(async () => true),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    unlink: jest.fn(),
}));

const PHOTO = { uri: 'file:///tmp/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

const answerDownload = statusCode =>
    fileSystem.downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode }) });

beforeEach(() => jest.clearAllMocks());

test('a stored file holds no absolute path', async () => {
    expect(JSON.stringify(await fileStore.persist(PHOTO))).not.toMatch(/documents|tmp/);
});

test('a stored file uploads from its copy', async () => {
    const part = await fileStore.toFormPart(await fileStore.persist(PHOTO));

    const [[, copyPath]] = fileSystem.copyFile.mock.calls;
    expect(part).toEqual({ ...PHOTO, uri: `file://${copyPath}` });
});

test('a complete download gets its name', async () => {
    answerDownload(200);

    await fileStore.downloadToCache('a.mp4', 'http://127.0.0.1/a');

    expect(fileSystem.moveFile.mock.calls).toEqual([
        ['/documents/downloads/a.mp4.partial', '/documents/downloads/a.mp4'],
    ]);
});

test('a refused download leaves no file', async () => {
    answerDownload(403);

    await expect(fileStore.downloadToCache('a.mp4', 'http://127.0.0.1/a')).rejects.toThrow('statusCode=403');

    expect(fileSystem.moveFile).not.toHaveBeenCalled();
    expect(fileSystem.unlink).toHaveBeenCalledWith('/documents/downloads/a.mp4.partial');
});
