import { values } from '@chalkhour/contract';
import { Linking } from 'react-native';
import { showToast } from '@/store/toast';

/** Opens http and https addresses only, since people type these for one another. */
export function openWebLink(url: string) {
  const refuse = () => showToast('This link cannot be opened', 'problem');
  if (/^https?:\/\//i.test(url)) Linking.openURL(url).catch(refuse);
  else refuse();
}

/** Meeting services show their addresses without the "https://". */
export const withScheme = (typed: string) => (/^[\w-]+\../.test(typed) ? `https://${typed}` : typed);

// Brackets count only in pairs, and punctuation at the end belongs to the sentence.
const webAddress = /(\b(?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"’”\]]|\([^\s<>()]*\)))/i;

/** Cuts text into plain stretches and web links. */
export const withLinks = (text: string) =>
  text.split(webAddress).map((part, index) => ({
    text: part,
    url: index % 2 ? values.webUrl.safeParse(withScheme(part)).data : undefined,
  }));
