import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Role } from '../../domain/agent';
import { useCommonText } from '../i18n';
import { Card, ChoiceRow } from '../ui';
import { useText } from './i18n';

interface Props {
  value: Role;
  onChange: (role: Role) => void;
  /** Keeps the role as it is. */
  locked?: boolean;
  footer?: string;
}

export function RoleCard({ value, onChange, locked, footer }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();

  return (
    <Card title={t('role')} footer={footer}>
      <View role="radiogroup" aria-label={t('role')}>
        {Role.options.map((role) => (
          <ChoiceRow
            key={role}
            title={common(`role.${role}`)}
            subtitle={t(`roles.${role}`)}
            selected={role === value}
            disabled={locked && role !== value}
            onPress={() => role !== value && onChange(role)}
          />
        ))}
      </View>
    </Card>
  );
}
