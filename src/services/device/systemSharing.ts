import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { LinkShareResult, SharedFile, SharedLink } from './deviceServices';

export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

export async function shareLink({ title, url }: SharedLink): Promise<LinkShareResult> {
  // Android ignores the `url` field, so the link is part of `message`.
  const { action } = await Share.share({ title, message: `${title}\n${url}` });
  return action === Share.sharedAction ? 'shared' : 'dismissed';
}
