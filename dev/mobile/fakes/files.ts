import type { Files, TextFile } from '@golden-hour/mobile/src/services/files';
import type { FakeDialogs } from './dialogs';
import { SAMPLE_SPOT_FILES } from './sample-spot-files';

const URI_PREFIX = 'file:///';
const SHARE_PREVIEW_LENGTH = 400;

export type FakeFiles = Files & {
  /** Makes `uri` readable, as if another app had opened it. */
  addFile: (uri: string, text: string) => void;
  sharedFiles: TextFile[];
};

/** The picker offers sample files, and any file that was saved from the share sheet. */
export function createFakeFiles(dialogs: FakeDialogs): FakeFiles {
  const contentByUri = new Map(
    Object.entries(SAMPLE_SPOT_FILES).map(([name, getText]) => [URI_PREFIX + name, getText]),
  );
  const sharedFiles: TextFile[] = [];

  function addFile(uri: string, text: string): void {
    contentByUri.set(uri, () => text);
  }

  async function readBytes(uri: string): Promise<Uint8Array> {
    const getText = contentByUri.get(uri);
    if (!getText) throw new Error(`No file exists at uri ${uri}`);
    return new TextEncoder().encode(getText());
  }

  return {
    addFile,
    sharedFiles,
    readBytes,
    getByteCount: async (uri) => (await readBytes(uri)).length,
    async pickFile() {
      const labels = [...contentByUri.keys()].map((uri) => uri.replace(URI_PREFIX, ''));
      const name = await dialogs.requestChoice({ title: 'Files', message: 'Samples', labels });
      return name === null ? null : URI_PREFIX + name;
    },
    async shareTextFile(file) {
      sharedFiles.push(file);
      const message = file.text.slice(0, SHARE_PREVIEW_LENGTH);
      const choice = { title: file.name, message, labels: ['Save to Files'] };
      if (await dialogs.requestChoice(choice)) addFile(URI_PREFIX + file.name, file.text);
    },
  };
}
