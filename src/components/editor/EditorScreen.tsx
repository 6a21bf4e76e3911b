import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutputFormat } from '../../lib/schema/settings';
import type { Capture } from '../../services/scan/types';
import { Page } from '../app/Page';
import { useApp, useAppStore } from '../app/storeHooks';
import { EmptyState } from '../ui/EmptyState';
import { Editor } from './Editor';

type Props = StaticScreenProps<{ photoId: string; output?: OutputFormat; picked?: boolean }>;

/** Holds the capture open for as long as its editor is. */
export function EditorScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const [photo] = useState(store.getState().library.photos.find(({ id }) => id === params.photoId));
  /** Null if it could not be opened. */
  const [capture, setCapture] = useState<Capture | null>();
  const waiting = useApp((state) => state.waitingForGap);
  const defaultOutput = useApp((state) => state.settings.outputFormat);

  useEffect(() => {
    if (!photo) return undefined;
    const { openCapture, releaseCapture } = store.getState();
    const opening = openCapture(photo);
    void opening.then(setCapture);
    // A picture that was only looked at is still wherever it was opened from.
    return () =>
      void opening.then((opened) => releaseCapture(opened, params.picked ? photo.id : null));
  }, [photo, params.picked, store]);

  if (photo && capture) {
    const output = params.output ?? photo.output?.format ?? defaultOutput;
    return <Editor photo={photo} capture={capture} output={output} picked={!!params.picked} />;
  }
  return (
    <Page title={t('editor.title')}>
      {photo && capture === undefined && (
        <EmptyState>{t(waiting ? 'scan.waiting' : 'scan.loading')}</EmptyState>
      )}
    </Page>
  );
}
