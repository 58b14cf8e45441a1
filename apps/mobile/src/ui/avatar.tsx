import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, RADII } from './theme';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word = '') => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="label" color="primary" maxScale={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    avatar: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primaryTint,
    },
  }),
);
