import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { useState, type ReactElement } from 'react';
import { deleteTag } from '../../domain/tags';
import type { Tag } from '../../domain/workspace';
import { errorText, useCommonText } from '../i18n';
import { call } from '../sync';
import { CardsScreen } from '../team/CardsScreen';
import { forSupervisors } from '../team/forSupervisors';
import { Button, Card, confirm, EmptyState, Row, Sheet, toast } from '../ui';
import { useText } from './i18n';
import { TagForm } from './TagForm';
import { useTags } from './useTags';

function TagSheet({ tag, onClosed }: { tag: Tag; onClosed: () => void }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const [open, setOpen] = useState(true);
  const close = (): void => setOpen(false);

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t('deleteTitle', { name: tag.name }),
      message: t('deleteMessage'),
      confirmLabel: common('delete'),
      destructive: true,
    });
    if (!confirmed) return;
    close();
    await call(deleteTag, { id: tag.id }).catch((error) =>
      toast(errorText(error), { tone: 'bad' }),
    );
  }

  return (
    <Sheet title={t('edit')} open={open} onClose={close} onClosed={onClosed}>
      <TagForm tag={tag} onSaved={close} />
      <Button kind="danger" label={t('delete')} onPress={remove} />
    </Sheet>
  );
}

function TagList(): ReactElement {
  const t = useText();
  const tags = useTags();
  const [edited, setEdited] = useState<Tag>();

  return (
    <CardsScreen title={t('title')}>
      <Card padded>
        <TagForm />
      </Card>
      {tags.length === 0 ? (
        <EmptyState icon={TagIcon} title={t('first')} message={t('purpose')} />
      ) : (
        <Card footer={t('purpose')}>
          {tags.map((tag) => (
            <Row key={tag.id} icon={TagIcon} title={tag.name} onPress={() => setEdited(tag)} />
          ))}
        </Card>
      )}
      {edited && <TagSheet key={edited.id} tag={edited} onClosed={() => setEdited(undefined)} />}
    </CardsScreen>
  );
}

export const TagsScreen = forSupervisors(TagList);
