import { createNativeError, registerFileSystem, registerNativeModule } from './nativeModules';

const { files, nativeFileSystem } = registerFileSystem();
const nativePicker = registerNativeModule('RNDocumentPicker', {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
});
const { filePicker } = require('../../../src/services/device/filePicker');

const NAME = '杯记 #1.csv';
const MAX_BYTE_COUNT = 10;
const GBK_BYTES = Buffer.from([0xc4, 0xcc, 0xb2, 0xe8]);

function selectFile(bytes, size = bytes.length) {
  nativePicker.pick.mockResolvedValue([{ uri: 'content://files/1', name: NAME, size }]);
  nativePicker.keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const path = `/app data/cache/unique/${fileName}`;
    files.set(path, bytes);
    return [{ status: 'success', localUri: `file://${encodeURI(path)}` }];
  });
}

const pickTextFile = () => filePicker.pickTextFile(MAX_BYTE_COUNT);

test('reads a UTF-8 file of exactly maxByteCount, with its BOM', async () => {
  selectFile(Buffer.from('\ufeff茶🧋'));
  await expect(pickTextFile()).resolves.toEqual({ name: NAME, text: '\ufeff茶🧋' });
});

test('offers every file type in import mode', async () => {
  selectFile(Buffer.from('tea'));
  await pickTextFile();
  const { mode, type } = nativePicker.pick.mock.calls[0][0];
  expect({ mode, type }).toEqual({
    mode: 'import',
    type: [expect.stringMatching(/^(\*\/\*|public\.item)$/)],
  });
});

test('resolves to null on cancel', async () => {
  nativePicker.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
  await expect(pickTextFile()).resolves.toBeNull();
});

test('rejects when the picker fails', async () => {
  nativePicker.pick.mockRejectedValue(createNativeError('NULL_PRESENTER'));
  await expect(pickTextFile()).rejects.toThrow('NULL_PRESENTER');
});

test.each([
  ['an empty file', 0, { text: '' }],
  ['an oversized file', MAX_BYTE_COUNT + 1, { failure: 'too_large' }],
])('does not copy %s', async (_description, byteCount, expected) => {
  selectFile(Buffer.alloc(byteCount));
  await expect(pickTextFile()).resolves.toEqual({ name: NAME, ...expected });
  expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled();
});

test('does not read an oversized file whose provider reports no size', async () => {
  selectFile(Buffer.alloc(MAX_BYTE_COUNT + 1), null);
  await expect(pickTextFile()).resolves.toEqual({ name: NAME, failure: 'too_large' });
  expect(nativeFileSystem.readFile).not.toHaveBeenCalled();
});

test.each([
  ['GBK', GBK_BYTES],
  ['UTF-16', Buffer.from('\ufefftea', 'utf16le')],
  ['truncated UTF-8', Buffer.from('茶').subarray(0, 2)],
])('reports %s as not_utf8', async (_encoding, bytes) => {
  selectFile(bytes);
  await expect(pickTextFile()).resolves.toEqual({ name: NAME, failure: 'not_utf8' });
});

test('rejects when the copy fails', async () => {
  selectFile(Buffer.from('tea'));
  nativePicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'disk full' }]);
  await expect(pickTextFile()).rejects.toThrow('disk full');
});

test('rejects and deletes the copy when the read fails', async () => {
  selectFile(Buffer.from('tea'));
  nativeFileSystem.readFile.mockRejectedValueOnce(createNativeError('EUNSPECIFIED'));
  await expect(pickTextFile()).rejects.toThrow('EUNSPECIFIED');
  expect(files.size).toBe(0);
});

test.each([
  ['readable', Buffer.from('tea')],
  ['undecodable', GBK_BYTES],
])('deletes the directory of a %s copy', async (_description, bytes) => {
  selectFile(bytes);
  await pickTextFile();
  expect(nativeFileSystem.unlink).toHaveBeenCalledWith('/app data/cache/unique');
});
