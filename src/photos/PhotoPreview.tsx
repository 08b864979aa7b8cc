import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Loading, radius, Sheet, space } from '../ui';
import { useText } from './i18n';
import { Picture } from './Picture';
import { fitWithin } from './sizing';
import type { PhotoDraft } from './usePhotoDraft';

const ALONE = { width: 288, height: 360 };
const AMONG_OTHERS = { width: 136, height: 136 };

interface Props {
  draft: PhotoDraft;
  customerName: string;
}

export function PhotoPreview({ draft, customerName }: Props): ReactElement {
  const { phase, photos, send, cancel } = draft;
  const t = useText();
  const box = photos.length > 1 ? AMONG_OTHERS : ALONE;

  return (
    <Sheet
      open={phase !== 'closed'}
      onClose={cancel}
      title={t('sendTo', { name: customerName })}
      footer={
        <Button
          label={t('send', { count: photos.length || 1 })}
          disabled={phase !== 'ready'}
          onPress={send}
        />
      }
    >
      <View style={styles.photos}>
        {phase === 'preparing' && <Loading />}
        {photos.map(({ uri, size }) => (
          <View key={uri} style={styles.photo}>
            <Picture uri={uri} size={fitWithin(size, box)} label={t('preview')} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photos: {
    minHeight: AMONG_OTHERS.height,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  photo: { overflow: 'hidden', borderRadius: radius.md },
});
