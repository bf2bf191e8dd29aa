const FILE_URI = /^(file|content):\/\//i;

/**
 * expo-router percent-decodes a parameter more than once, which would corrupt a URI that contains
 * "%2F". Its percent signs therefore travel as "|", which no URI contains.
 */
export function encodeFileParam(uri: string): string {
  return uri.replaceAll('%', '|');
}

export function decodeFileParam(fileParam: string): string {
  return fileParam.replaceAll('|', '%');
}

/** Sends a file that another app opens to the import screen. Other links pass unchanged. */
export function redirectSystemPath({ path }: { path: string }): string {
  return FILE_URI.test(path) ? `/import?file=${encodeURIComponent(encodeFileParam(path))}` : path;
}
