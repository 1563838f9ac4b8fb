import { shareText } from '@/lib/device/share';
import { showToast } from './toast';
import { currentWords } from './words';

/** Hands plain text to the system's share sheet, and says so if it was copied instead or could not be sent. */
export async function shareMessage(message: string): Promise<void> {
  const { share } = currentWords().app;
  try {
    if ((await shareText(message)) === 'copied') showToast(share.copied);
  } catch {
    showToast(share.failed);
  }
}
