// The background picture, kept as a data URL: the picker's address dies with the page.
import { files } from './files';

export async function keepPicture(pickedUri: string, name: string): Promise<void> {
  const picture = await (await fetch(pickedUri)).blob();
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    Object.assign(reader, { onload: resolve, onerror: reject }).readAsDataURL(picture);
  });
  await files.setItem(name, reader.result as string);
}

export const locatePicture = async (name: string): Promise<string | null> =>
  (await files.getItem(name)) || null;

export const discardPicture = (name: string): Promise<void> => files.setItem(name, '');
