import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCOPES, type Scope } from '../../domain/library';
import { useSession } from '../sync';
import { Segmented, space, Text } from '../ui';
import { useText } from './i18n';

interface Props {
  value: Scope;
  onChange: (scope: Scope) => void;
  disabled?: boolean;
}

/** Only a supervisor has a choice of where new entries go. */
export function ScopeChoice(props: Props): ReactElement | null {
  const t = useText();
  if (!useSession((session) => session.isSupervisor)) return null;

  return (
    <View style={styles.choice}>
      <Segmented
        label={t('audience.label')}
        options={SCOPES.map((value) => ({ value, label: t(`scope.${value}`) }))}
        {...props}
      />
      <Text variant="caption" color="quiet" style={styles.note}>
        {t(`audience.${props.value}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.sm },
  note: { paddingHorizontal: space.xs },
});
