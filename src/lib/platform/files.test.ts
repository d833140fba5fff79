import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileService } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = '{"rules":[]}';

function listCachedFiles(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof File ? [entry.name] : listCachedFiles(entry)));
}

function pickCachedCopy() {
  const copy = new File(Paths.cache, 'picked.json');
  copy.write(CONTENT);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return createFileService().pickFile();
}

beforeEach(() => jest.mocked(shareAsync).mockReset());

test('the share sheet receives a file with the content', async () => {
  let sharedContent;
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    sharedContent = await new File(uri).text();
  });
  await createFileService().shareFile('rules.json', CONTENT);
  expect(sharedContent).toBe(CONTENT);
});

test('iOS deletes the export when the share sheet closes', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await createFileService().shareFile('rules.json', CONTENT);
  expect(listCachedFiles()).toEqual([]);
});

test('Android keeps only the latest export for the receiving app', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const service = createFileService();
  await service.shareFile('first.json', CONTENT);
  await service.shareFile('second.json', CONTENT);
  expect(listCachedFiles()).toEqual(['second.json']);
});

test('the next launch deletes a leftover export', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createFileService().shareFile('rules.json', CONTENT);
  createFileService();
  expect(listCachedFiles()).toEqual([]);
});

test('a failed share rejects', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('share failed'));
  await expect(createFileService().shareFile('rules.json', CONTENT)).rejects.toThrow(
    'share failed',
  );
});

test('a canceled picker resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createFileService().pickFile()).toBeNull();
});

test('the picker accepts every MIME type', async () => {
  await pickCachedCopy();
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('a picked file has its size and content', async () => {
  const file = await pickCachedCopy();
  expect(file.sizeInBytes).toBe(CONTENT.length);
  expect(await file.readText()).toBe(CONTENT);
});

test('the copy of a picked file is deleted after the read', async () => {
  await (await pickCachedCopy()).readText();
  expect(listCachedFiles()).toEqual([]);
});

test('the next launch deletes a copy that was never read', async () => {
  await pickCachedCopy();
  createFileService();
  expect(listCachedFiles()).toEqual([]);
});
