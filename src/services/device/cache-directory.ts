import { Directory, File, Paths } from "expo-file-system";

/** Holds every file that sharing and picking create, so that one deletion removes all of them. */
const CACHE_DIRECTORY_NAME = "transfers";

/** Creates the cache directory if it is absent, and returns a reference to `fileName` in it. */
export function prepareCacheFile(fileName: string): File {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteCacheDirectory(): void {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
