import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryOf, contentOf, kindOf, scopeOf, type Entry } from '../../domain/library';
import { fullDate, useCommonText } from '../i18n';
import { Card, Chip, Header, IconButton, Screen, space, Text } from '../ui';
import { copyText } from '../ui/copyText';
import { labelOf } from './entryLook';
import { useText } from './i18n';

export function EntryReader({ entry }: { entry: Entry }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const category = categoryOf(entry);
  const copy = (): Promise<void> => copyText(contentOf(entry));

  const header = (
    <Header
      title={t(`${kindOf(entry)}.one`)}
      subtitle={t(`scope.${scopeOf(entry)}`)}
      actions={<IconButton icon={CopyIcon} label={common('copy')} onPress={copy} />}
    />
  );

  return (
    <Screen scroll header={header}>
      <View style={styles.heading}>
        <Text heading aria-level={2} variant="title" selectable>
          {labelOf(entry)}
        </Text>
        <View style={styles.facts}>
          {category !== '' && <Chip label={category} tone="accent" />}
          <Text variant="caption" color="quiet">
            {t('updated', { date: fullDate(entry.updatedAt) })}
          </Text>
        </View>
      </View>
      <Card padded footer={t('readOnly')}>
        <Text selectable>{contentOf(entry)}</Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, paddingHorizontal: space.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
