import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { CHANNEL_LIMITS, CHANNEL_SETTINGS, DEFAULT_WEB_SETTINGS } from '../../domain/channels';
import { readableOn } from '../../domain/readableColor';
import { countCharacters } from '../../domain/text';
import { Card, radius, space, themedStyles, TOUCH_TARGET, Touchable } from '../ui';
import { SettingField } from './ChannelFields';
import type { ChannelForm } from './channelForm';
import { useText } from './i18n';
import { WidgetPreview } from './WidgetPreview';

const SWATCHES = [
  ['blue', DEFAULT_WEB_SETTINGS.color],
  ['green', '#2f5d46'],
  ['red', '#c0392b'],
  ['yellow', '#f7c948'],
  ['purple', '#6d3fc0'],
  ['black', '#191d25'],
] as const;

const PROSE = { autoCapitalize: 'sentences', autoCorrect: true } as const;

export function WidgetCards({ form }: { form: ChannelForm }): ReactElement {
  const t = useText();
  const styles = useStyles();
  const {
    title = '',
    greeting = '',
    color,
  } = useWatch({ control: form.control, name: 'settings' });
  const chosen = v.safeParse(CHANNEL_SETTINGS.web.entries.color, color);

  return (
    <>
      <Card title={t('sites')} padded>
        <SettingField
          form={form}
          name="allowedOrigins"
          multiline
          placeholder="https://www.example.com"
          hint={t('originsHint')}
        />
      </Card>
      <Card title={t('look')} footer={t('lookHint')} padded>
        <WidgetPreview
          title={title.trim() || t('defaultTitle')}
          greeting={greeting.trim() || t('defaultGreeting')}
          color={chosen.success ? chosen.output : DEFAULT_WEB_SETTINGS.color}
        />
        <SettingField
          {...PROSE}
          form={form}
          name="title"
          placeholder={t('defaultTitle')}
          counter={{ length: countCharacters(title), limit: CHANNEL_LIMITS.title }}
        />
        <SettingField
          {...PROSE}
          form={form}
          name="greeting"
          multiline
          placeholder={t('defaultGreeting')}
          counter={{ length: countCharacters(greeting), limit: CHANNEL_LIMITS.greeting }}
        />
        <SettingField form={form} name="color" />
        <View style={styles.swatches}>
          {SWATCHES.map(([name, swatch]) => (
            <Touchable
              key={name}
              label={t(`colors.${name}`)}
              style={[styles.swatch, { backgroundColor: swatch }]}
              onPress={() =>
                form.setValue('settings.color', swatch, { shouldDirty: true, shouldValidate: true })
              }
            >
              {swatch === color && <CheckIcon size={18} weight="bold" color={readableOn(swatch)} />}
            </Touchable>
          ))}
        </View>
      </Card>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.quiet,
    borderRadius: radius.full,
  },
}));
