import { showToast } from '@/store/toast';

async function copy(text: string) {
  try {
    await navigator.clipboard.writeText(text);
    showToast('Copied');
  } catch {
    showToast('Select the text to copy it', 'problem');
  }
}

/** Most desktop browsers have no share sheet. */
export const sharing = { verb: 'Copy', icon: 'copy-outline', send: (text: string) => void copy(text) } as const;
