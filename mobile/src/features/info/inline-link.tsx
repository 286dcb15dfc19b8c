import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type GestureResponderEvent } from 'react-native';
import { openPath } from '../../navigation/open-path';
import { useServices } from '../../services/services-context';
import { useColours, type ColourName } from '../../ui/theme';

const EXTERNAL_URL_PATTERN = /^(https?|tel):/;
const APP_PATH_PATTERN = /^\/[a-z]/;

interface InlineLinkProps {
  /** An in-app path, or an `http:`, `https:` or `tel:` URL. Anything else renders as plain text. */
  href: string;
  colour?: ColourName;
  children: ReactNode;
}

/** A link inside a sentence. It inherits the font of the enclosing Text. */
export function InlineLink({ href, colour = 'accent', children }: InlineLinkProps) {
  const { links } = useServices();
  const colours = useColours();
  const isAppPath = APP_PATH_PATTERN.test(href);
  if (!isAppPath && !EXTERNAL_URL_PATTERN.test(href)) return children;

  function openLink(event?: GestureResponderEvent) {
    event?.preventDefault();
    if (isAppPath) openPath(href);
    else void links.openUrl(href);
  }

  // With `href`, react-native-web renders an anchor, which the keyboard can focus and activate.
  const anchorProps = Platform.OS === 'web' ? { href } : {};
  return (
    <Text
      {...anchorProps}
      role="link"
      onPress={openLink}
      style={[styles.link, { color: colours[colour] }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
