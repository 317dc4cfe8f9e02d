import { Directory, File, Paths } from "expo-file-system";

const folder = () => new Directory(Paths.cache, "papers");

export async function listPaperFiles(): Promise<string[]> {
  return folder().exists
    ? folder()
        .list()
        .map((file) => file.name)
    : [];
}

/** The file takes its name only once it is whole. */
export async function writePaperFile(
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
  _mediaType: string,
): Promise<void> {
  const partial = new File(folder(), `${name}.partial`);
  partial.create({ intermediates: true, overwrite: true });
  try {
    partial.write(bytes);
    await partial.move(new File(folder(), name), { overwrite: true });
  } catch (error) {
    partial.delete();
    throw error;
  }
}

/** An address for the reader or the player, or null if the file is gone. */
export async function paperFileUri(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

export async function removePaperFile(name: string): Promise<void> {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

export async function clearPaperFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
