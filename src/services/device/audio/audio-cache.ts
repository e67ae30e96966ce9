import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const CACHE_DIRECTORY_NAME = 'course-audio';
const DOWNLOAD_TIMEOUT_MS = 5000;

/** Each URL has a directory, so that its file keeps the extension that iOS needs to decode it. */
async function getEntryDirectory(url: string): Promise<Directory> {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, url);
  return new Directory(Paths.cache, CACHE_DIRECTORY_NAME, hash);
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Returns the URI of the local copy of `url`, which the first call downloads. */
export async function loadCachedAudio(url: string, signal: AbortSignal): Promise<string> {
  const entryDirectory = await getEntryDirectory(url);
  const [cachedFile] = entryDirectory.exists ? entryDirectory.list() : [];
  if (cachedFile) return cachedFile.uri;

  // Android streams into the destination, so an interrupted download must not land in the entry.
  const downloadDirectory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME, 'download');
  deleteDirectory(downloadDirectory);
  downloadDirectory.create({ intermediates: true });
  const { name } = await File.downloadFileAsync(url, downloadDirectory, {
    signal: AbortSignal.any([signal, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)]),
  });
  deleteDirectory(entryDirectory);
  downloadDirectory.rename(entryDirectory.name);
  return new File(entryDirectory, name).uri;
}

export async function evictCachedAudio(url: string): Promise<void> {
  deleteDirectory(await getEntryDirectory(url));
}

export async function clearAudioCache(): Promise<void> {
  deleteDirectory(new Directory(Paths.cache, CACHE_DIRECTORY_NAME));
}
