import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';
import { radius, space } from './tokens';

interface Props {
  icon: Icon;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon: Glyph, title, message, action }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.centred}>
      <View style={styles.disc}>
        <Glyph size={38} color={colors.accent} />
      </View>
      <View style={styles.words}>
        <Text heading variant="heading" center>
          {title}
        </Text>
        {message ? (
          <Text color="quiet" center>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.raised,
  },
  words: { width: '100%', maxWidth: 340, gap: space.sm },
}));
