import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Message } from '../../domain/message';
import { Button, IconButton, radius, space, themedStyles } from '../ui';
import { useText } from './i18n';

interface Props {
  recent: Message[];
  onPress: () => void;
}

/** Counts what the customer has written since it appeared. */
export function JumpToNewest({ recent, onPress }: Props): ReactElement {
  const t = useText();
  const styles = useStyles();
  const [known] = useState(() => new Set(recent.map(({ id }) => id)));
  const count = recent.filter(({ id, sender }) => sender === 'customer' && !known.has(id)).length;

  return (
    <View style={[styles.floating, count === 0 && styles.ring]}>
      {count > 0 ? (
        <Button small icon={ArrowDownIcon} label={t('newMessages', { count })} onPress={onPress} />
      ) : (
        <IconButton icon={ArrowDownIcon} label={t('jumpToNewest')} onPress={onPress} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  floating: { position: 'absolute', right: space.md, bottom: space.md },
  ring: {
    borderRadius: radius.full,
    backgroundColor: colors.line,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
