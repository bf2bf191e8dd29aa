export type TextFile = { name: string; mimeType: string; text: string };

export type Files = {
  /** Shows the system document picker. Resolves to a URI, or to null when the user cancels. */
  pickFile: () => Promise<string | null>;
  /** Does not read the file. Resolves to 0 when the file's provider reports no size. */
  getByteCount: (uri: string) => Promise<number>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Shows the system share sheet. Also resolves when the user cancels. */
  shareTextFile: (file: TextFile) => Promise<void>;
};
