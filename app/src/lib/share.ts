import { Share } from 'react-native';

export const sharing = {
  verb: 'Share',
  icon: 'share-outline',
  send: (message: string) => void Share.share({ message }),
} as const;
