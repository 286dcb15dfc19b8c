import { Lexer, type MarkedToken, type Token } from 'marked';
import { useMemo } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { Heading, Text } from '../../ui/text';
import { fonts, spacing } from '../../ui/theme';
import { InlineLink } from './inline-link';
import { PhoneText } from './phone-text';

// `Token` includes the tokens of marked extensions. None is registered, so each is a MarkedToken.

function InlineTokens({ tokens }: { tokens: Token[] }) {
  return (tokens as MarkedToken[]).map((token, index) => {
    const children =
      'tokens' in token && token.tokens ? (
        <InlineTokens key={index} tokens={token.tokens} />
      ) : (
        <PhoneText key={index} text={'text' in token ? token.text : token.raw} />
      );
    if (token.type === 'link') {
      return (
        <InlineLink key={index} href={token.href}>
          {token.text}
        </InlineLink>
      );
    }
    if (token.type === 'strong') {
      return (
        <NativeText key={index} style={styles.strong}>
          {children}
        </NativeText>
      );
    }
    return children;
  });
}

function Block({ token }: { token: MarkedToken }) {
  switch (token.type) {
    case 'space':
      return null;
    case 'heading':
      return <Heading style={styles.heading}>{token.text}</Heading>;
    case 'list':
      return (
        <View role="list" style={styles.blocks}>
          {token.items.map((item, index) => (
            <View key={index} role="listitem" style={styles.listItem}>
              <Text aria-hidden colour="accent">
                {token.ordered ? `${index + 1}.` : '•'}
              </Text>
              <Text style={styles.listItemText}>
                <InlineTokens tokens={item.tokens} />
              </Text>
            </View>
          ))}
        </View>
      );
    default:
      return (
        <Text>
          <InlineTokens tokens={[token]} />
        </Text>
      );
  }
}

export function Markdown({ source }: { source: string }) {
  const tokens = useMemo(() => Lexer.lex(source) as MarkedToken[], [source]);
  return (
    <View style={styles.blocks}>
      {tokens.map((token, index) => (
        <Block key={index} token={token} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  heading: { marginTop: spacing.md },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  listItemText: { flex: 1 },
  strong: { fontFamily: fonts.bold },
});
