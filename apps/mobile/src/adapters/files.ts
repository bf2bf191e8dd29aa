import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { Files } from '../services/files';

export const nativeFiles: Files = {
  async pickFile() {
    // Android has no MIME type for GPX, so any filter hides those files. A copy to the cache would
    // read a file of any size before the caller can refuse it.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    return assets?.[0]?.uri ?? null;
  },
  getByteCount: async (uri) => new File(uri).size ?? 0,
  readBytes: async (uri) => new File(uri).bytes(),
  async shareTextFile({ name, mimeType, text }) {
    // On Android, react-native-share can serve the cache directory but not the document directory.
    const file = new File(Paths.cache, name);
    file.write(text);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
};
