const CACHE = "papers";
const FOLDER = "/cached-papers/";

const folder = () => caches.open(CACHE);

/** One address a file, so that a player is not restarted when the shelf is read again. */
const addresses = new Map<string, string>();

function forgetAddress(name: string): void {
  const address = addresses.get(name);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(name);
}

export async function listPaperFiles(): Promise<string[]> {
  const requests = await (await folder()).keys();
  return requests.map(({ url }) => new URL(url).pathname.slice(FOLDER.length));
}

export async function writePaperFile(
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
  mediaType: string,
): Promise<void> {
  const file = new Response(bytes, { headers: { "content-type": mediaType } });
  await (await folder()).put(FOLDER + name, file);
}

export async function paperFileUri(name: string): Promise<string | null> {
  const file = await (await folder()).match(FOLDER + name);
  if (!file) return null;
  const address = addresses.get(name) ?? URL.createObjectURL(await file.blob());
  addresses.set(name, address);
  return address;
}

export async function removePaperFile(name: string): Promise<void> {
  forgetAddress(name);
  await (await folder()).delete(FOLDER + name);
}

export async function clearPaperFiles(): Promise<void> {
  for (const name of addresses.keys()) forgetAddress(name);
  await caches.delete(CACHE);
}
