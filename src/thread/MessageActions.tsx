import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { Message } from '../../domain/message';
import { excerpt } from '../../domain/text';
import { commonText, dateTime } from '../i18n';
import { SavePhraseSheet } from '../library';
import { PhotoViewer } from '../photos/PhotoViewer';
import { choose, haptics } from '../ui';
import { copyText } from '../ui/copyText';
import { text } from './i18n';

interface Actions {
  showMenu: (message: Message) => void;
  showPhoto: (message: Message) => void;
}

export const MessageActionsContext = createContext<Actions | null>(null);

function chooseAction(message: Message): Promise<'copy' | 'phrase' | undefined> {
  const copy = { value: 'copy', label: commonText('copy'), icon: CopyIcon } as const;
  const phrase = { value: 'phrase', label: text('saveAsPhrase'), icon: LightningIcon } as const;
  const isReply = message.sender === 'agent' && message.kind === 'text';
  return choose<'copy' | 'phrase'>({
    title: dateTime(message.sentAt),
    message: excerpt(message.text ?? '', 80),
    options: isReply ? [copy, phrase] : [copy],
  });
}

/** What a bubble opens lives here, since the list reuses a row for another message at any time. */
export function MessageActions({ children }: { children: ReactNode }): ReactElement {
  const [phrase, setPhrase] = useState<string | null>(null);
  const [photo, setPhoto] = useState<Message>();

  const actions = useMemo<Actions>(
    () => ({
      showPhoto: setPhoto,
      async showMenu(message) {
        haptics.tap();
        const action = await chooseAction(message);
        if (action === 'copy') await copyText(message.text ?? '');
        if (action === 'phrase') setPhrase(message.text);
      },
    }),
    [],
  );

  return (
    <MessageActionsContext value={actions}>
      {children}
      <SavePhraseSheet text={phrase} onClose={() => setPhrase(null)} />
      {photo && <PhotoViewer message={photo} onClose={() => setPhoto(undefined)} />}
    </MessageActionsContext>
  );
}
