import FolderOutput from 'lucide-react-native/icons/folder-output';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '../../lib/schema/photo';
import { useAppStore } from '../app/storeHooks';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/DialogHost';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

const ways = [
  ['share', Share2],
  ['copyToFolder', FolderOutput],
  ['addToGallery', ImagePlus],
] as const;

export function PhotoActions({
  photos,
  onDelete,
}: {
  photos: readonly Photo[];
  onDelete: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { sendPhotos, deletePhotos } = useAppStore().getState();
  const confirm = useConfirm();
  const [state, setState] = useState<'idle' | 'sending' | 'sent'>('idle');
  const tile = {
    layout: 'tile',
    kind: 'bare',
    disabled: photos.length === 0 || state === 'sending',
    style: { flex: 1, justifyContent: 'flex-start' },
  } as const;

  async function send(way: (typeof ways)[number][0]): Promise<void> {
    const number = photos.filter(({ output }) => !output).length;
    const question = {
      title: t('photos.sendNegativesTitle'),
      body: t('photos.sendNegatives', { number }),
      confirm: t(`photos.${way}`),
    };
    if (number > 0 && !(await confirm(question))) return;
    setState('sending');
    setState((await sendPhotos(way, photos)) ? 'sent' : 'idle');
  }
  function remove(): void {
    void deletePhotos(photos.map(({ id }) => id));
    onDelete();
  }

  return (
    <>
      {state === 'sent' && (
        <Text live centred variant="small">
          {t('photos.sent')}
        </Text>
      )}
      <Row gap="xs" style={{ alignItems: 'stretch' }}>
        {ways.map(([way, icon]) => (
          <Button
            key={way}
            {...tile}
            icon={icon}
            label={t(`photos.${way}`)}
            onPress={() => void send(way)}
            testID={`photos-${way}`}
          />
        ))}
        <Button
          {...tile}
          icon={Trash}
          label={t('common.delete')}
          onPress={remove}
          testID="photos-delete"
        />
      </Row>
    </>
  );
}
