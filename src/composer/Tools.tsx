import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import { KnowledgePicker, PhrasePicker } from '../library';
import { useShortcut } from '../navigation';
import { PhotoPreview } from '../photos/PhotoPreview';
import { usePhotoDraft } from '../photos/usePhotoDraft';
import { choose, IconButton, useWide } from '../ui';
import { useText } from './i18n';

/** From this window width on, every tool has its own button and the field still has room. */
const ALL_TOOLS_FROM = 1280;

interface Props {
  conversation: Conversation;
  /** A note holds text only, so the photo tools go. */
  isNote: boolean;
  disabled: boolean;
  onInsert: (text: string) => void;
  onNote: () => void;
  onSend: () => void;
  /** A sheet has closed, and the field may have the focus back. */
  onDone: () => void;
}

export function Tools(props: Props): ReactElement {
  const { conversation, isNote, disabled, onInsert, onNote, onSend, onDone } = props;
  const t = useText();
  const roomy = useWide(ALL_TOOLS_FROM);
  const [sheet, setSheet] = useState<'phrases' | 'knowledge'>();
  const photos = usePhotoDraft({
    conversationId: conversation.id,
    takesFiles: !isNote && !disabled,
    onSend,
  });

  const phrases = { icon: LightningIcon, label: t('phrases'), onPress: () => setSheet('phrases') };
  const knowledge = {
    icon: BookOpenIcon,
    label: t('knowledge'),
    onPress: () => setSheet('knowledge'),
  };
  const photo = { icon: ImageIcon, label: t('choosePhoto'), onPress: () => photos.pick('library') };
  const camera = { icon: CameraIcon, label: t('takePhoto'), onPress: () => photos.pick('camera') };
  const note = { icon: LockSimpleIcon, label: t('note.label'), onPress: onNote };
  useShortcut('phrases', phrases.onPress, !disabled);
  useShortcut('knowledge', knowledge.onPress, !disabled);

  async function showMore(): Promise<void> {
    // A phone's browser offers its camera from the file chooser.
    const tools = [photo, ...(Platform.OS === 'web' ? [] : [camera]), knowledge, note];
    const options = tools.map(({ icon, label, onPress }) => ({ icon, label, value: onPress }));
    (await choose({ title: t('more'), options }))?.();
  }

  const more = { icon: PlusIcon, label: t('more'), onPress: showMore };
  const replyTools = roomy ? [photo, note, knowledge, phrases] : [more, phrases];
  const picker = { conversation, onInsert, onClose: () => setSheet(undefined), onClosed: onDone };

  return (
    <>
      {(isNote ? [knowledge, phrases] : replyTools).map((tool) => (
        <IconButton key={tool.label} {...tool} disabled={disabled} />
      ))}
      <PhrasePicker open={sheet === 'phrases'} {...picker} />
      <KnowledgePicker open={sheet === 'knowledge'} {...picker} />
      <PhotoPreview draft={photos} customerName={conversation.customerName} />
    </>
  );
}
