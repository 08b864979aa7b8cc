import { getRandomValues } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CHANNEL_LIMITS } from '../../domain/channels';
import { Button, FormField, space } from '../ui';
import type { FieldProps } from '../ui/Field';
import type { ChannelForm, SecretName, SettingName } from './channelForm';
import { CopyButton } from './CopyButton';
import { useText } from './i18n';
import { NEW_SECRET, RANDOM_BYTES } from './newSecret';

interface Props<Name> extends Omit<FieldProps, 'label'> {
  form: ChannelForm;
  name: Name;
}

type Path = `settings.${SettingName}` | `secrets.${SecretName}`;

function ChannelField({
  form,
  name,
  path,
  ...field
}: Props<SettingName | SecretName> & { path: Path }): ReactElement {
  const t = useText();

  return (
    <FormField
      control={form.control}
      name={path}
      label={t(`field.${name}`)}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      errorFor={({ message }) =>
        message === 'required' ? t('required') : t(`invalid.${name}`, CHANNEL_LIMITS)
      }
      {...field}
    />
  );
}

export function SettingField(props: Props<SettingName>): ReactElement {
  const inputMode = props.name === 'callbackUrl' ? 'url' : undefined;
  return <ChannelField {...props} path={`settings.${props.name}`} inputMode={inputMode} />;
}

/** Not a password field, which a browser would fill with the supervisor's own password. */
export function SecretField({
  form,
  name,
  saved,
}: Props<SecretName> & { saved: boolean }): ReactElement {
  const t = useText();
  const path = `secrets.${name}` as const;
  const value = useWatch({ control: form.control, name: path });
  const label = t(`field.${name}`);
  const newSecret = NEW_SECRET[name];

  return (
    <View>
      <ChannelField
        form={form}
        name={name}
        path={path}
        placeholder={saved ? t('secretSaved') : undefined}
      />
      {newSecret && (
        <View style={styles.actions}>
          <Button
            kind="secondary"
            small
            label={t('generate')}
            accessibilityLabel={t('generateFor', { label })}
            onPress={() => {
              const secret = newSecret(getRandomValues(new Uint8Array(RANDOM_BYTES)));
              form.setValue(path, secret, { shouldDirty: true, shouldValidate: true });
            }}
          />
          {value ? <CopyButton label={label} value={value} /> : null}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: space.xs },
});
