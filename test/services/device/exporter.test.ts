import { createNativeError, registerFileSystem, registerNativeModule } from './nativeModules';

const { files, nativeFileSystem } = registerFileSystem();
const nativeShare = registerNativeModule('RNShare', {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async () => ({ success: true, message: 'OK' })),
});
const { exporter } = require('../../../src/services/device/exporter');

const getWrittenBytes = filename => files.get(`/app data/cache/${filename}`);

test('writes text as UTF-8 with its BOM', async () => {
  await exporter.share('log.csv', '\ufeff"奶茶🧋"\r\n');
  expect(getWrittenBytes('log.csv')).toEqual(
    Buffer.concat([Buffer.from([0xef, 0xbb, 0xbf]), Buffer.from('"奶茶🧋"\r\n')]),
  );
});

test.each(['a\ud83eb', 'a\uddcbb', '\uddcb\uddcb', '\ud83e🧋\uddcb', '\uddcb\ud83e'])(
  'replaces only the unpaired surrogates in %j',
  async text => {
    await exporter.share('log.csv', text);
    expect(getWrittenBytes('log.csv')).toEqual(Buffer.from(text));
  },
);

test('writes an image as its decoded bytes', async () => {
  const bytes = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0xff]);
  await exporter.shareImage('recap.png', bytes.toString('base64'));
  expect(getWrittenBytes('recap.png')).toEqual(bytes);
});

test('shares the percent-encoded URL of the file', async () => {
  await exporter.share('log.csv', '');
  // The library passes `urls` on iOS and `url` on Android.
  const { url, urls = [url] } = nativeShare.open.mock.calls[0][0];
  expect(urls).toEqual(['file:///app%20data/cache/log.csv']);
});

test.each([
  ['share', 'log.csv', 'text/csv'],
  ['share', 'backup.2027.json', 'application/json'],
  ['share', 'raw.txt', 'text/plain'],
  ['shareImage', 'recap.png', 'image/png'],
])('%s gives %s the MIME type %s', async (method, filename, type) => {
  await exporter[method](filename, '');
  expect(nativeShare.open).toHaveBeenCalledWith(expect.objectContaining({ type }));
});

test('rejects an unknown extension', async () => {
  await expect(exporter.share('log.xlsx', '')).rejects.toThrow('"log.xlsx"');
});

test('resolves to shared when the user chooses a target', async () => {
  await expect(exporter.share('log.csv', '')).resolves.toBe('shared');
});

test('resolves to cancelled when the user closes the share sheet', async () => {
  nativeShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
  await expect(exporter.share('log.csv', '')).resolves.toBe('cancelled');
});

test('rejects without opening the share sheet when the write fails', async () => {
  nativeFileSystem.writeFile.mockRejectedValueOnce(createNativeError('ENOSPC'));
  await expect(exporter.share('log.csv', '')).rejects.toThrow('ENOSPC');
  expect(nativeShare.open).not.toHaveBeenCalled();
});

test('rejects when the share sheet fails', async () => {
  nativeShare.open.mockRejectedValueOnce(createNativeError('not_available'));
  await expect(exporter.share('log.csv', '')).rejects.toThrow('not_available');
});
