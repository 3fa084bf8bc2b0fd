/** Mocks @dr.pogodin/react-native-fs in memory. */
export const DocumentDirectoryPath = '/app/documents';
export const CachesDirectoryPath = '/app/caches';

export const disk = {
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  backupExclusions: new Set<string>(),
  isFull: false,
};

export function resetDisk() {
  disk.files.clear();
  disk.directories = new Set([DocumentDirectoryPath, CachesDirectoryPath]);
  disk.backupExclusions.clear();
  disk.isFull = false;
}

export function listPaths(directory: string) {
  const paths = [...disk.directories, ...disk.files.keys()];
  return paths.filter(path => path.startsWith(`${directory}/`));
}

/** The library strips the scheme but does not decode percent escapes. */
function toPath(pathOrUri: string) {
  return pathOrUri.replace('file://', '');
}

/** Reads a URI as the network stack and the share sheet do. */
export function readUri(uri: string) {
  return disk.files.get(decodeURIComponent(new URL(uri).pathname));
}

export async function exists(path: string) {
  return disk.files.has(toPath(path)) || disk.directories.has(toPath(path));
}

export async function mkdir(path: string, options?: { NSURLIsExcludedFromBackupKey: boolean }) {
  disk.directories.add(path);
  if (options?.NSURLIsExcludedFromBackupKey) {
    disk.backupExclusions.add(path);
  }
}

export async function readdir(directory: string) {
  return listPaths(directory).map(path => path.slice(directory.length + 1));
}

export async function writeFile(path: string, content: string, encoding: 'base64' | 'utf8') {
  if (!disk.directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  disk.files.set(path, Buffer.from(disk.isFull ? '' : content, encoding));
  if (disk.isFull) {
    throw new Error('ENOSPC (No space left on device)');
  }
}

export async function unlink(pathOrUri: string) {
  if (!(await exists(pathOrUri))) {
    throw new Error('File does not exist');
  }
  for (const path of [toPath(pathOrUri), ...listPaths(toPath(pathOrUri))]) {
    disk.files.delete(path);
    disk.directories.delete(path);
  }
}

/** Refuses an existing destination, as iOS does. */
export async function moveFile(source: string, destination: string) {
  const content = disk.files.get(toPath(source));
  if (!content || (await exists(destination))) {
    throw new Error(`Cannot move ${source} to ${destination}`);
  }
  disk.files.set(destination, content);
  disk.files.delete(toPath(source));
}

/** Android derives the resource name by cutting off the extension, so one is required. */
export async function copyFileRes(fileName: string, destination: string) {
  if (!/^\w+\.\w+$/.test(fileName)) {
    throw new Error(`Res '${fileName}' could not be opened`);
  }
  await writeFile(destination, fileName, 'utf8');
}
