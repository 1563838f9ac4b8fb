import { Share } from 'react-native';

export async function shareText(message: string): Promise<'handed-over' | 'copied'> {
  await Share.share({ message });
  return 'handed-over';
}
