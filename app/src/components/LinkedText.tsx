import { Platform, StyleSheet } from 'react-native';
import { openWebLink, withLinks } from '@/lib/links';
import type { Colour } from '@/theme';
import { Text } from './Text';

/** What someone wrote, with its web links live. */
export function LinkedText({ colour, children }: { colour?: Colour; children: string }) {
  return (
    <Text selectable colour={colour}>
      {withLinks(children).map(({ text, url }, index) =>
        url ? (
          <Text key={index} role="link" colour={colour ?? 'accentText'} style={styles.link} {...opening(url)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

// In a browser a real anchor also works by keyboard.
const opening = (url: string) =>
  Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
    : { onPress: () => openWebLink(url) };

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
