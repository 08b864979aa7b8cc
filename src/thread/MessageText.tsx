import { Link, type ExternalPathString } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type ColorName } from '../ui';
import { splitLinks } from './links';

export function MessageText({ text, color }: { text: string; color: ColorName }): ReactElement {
  return (
    <Text color={color}>
      {splitLinks(text).map((part, index) =>
        part.isLink ? (
          <Link
            key={index}
            href={part.text as ExternalPathString}
            target="_blank"
            rel="noopener noreferrer"
            style={styles.link}
          >
            {part.text}
          </Link>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
