// The background picture, copied into the app's own storage: the picker's file is in a cache that gets cleared.
import { File, Paths } from 'expo-file-system';

const fileOf = (name: string) => new File(Paths.document, name);

export async function keepPicture(pickedUri: string, name: string): Promise<void> {
  new File(pickedUri).copy(fileOf(name));
}

/** An address to draw the picture from, or null if it is gone. */
export const locatePicture = async (name: string): Promise<string | null> =>
  fileOf(name).exists ? fileOf(name).uri : null;

export async function discardPicture(name: string): Promise<void> {
  if (fileOf(name).exists) fileOf(name).delete();
}
