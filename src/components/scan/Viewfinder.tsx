import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { guideRect } from '../../lib/scan/geometry';
import type { Photo } from '../../lib/schema/photo';
import { EmptyState } from '../ui/EmptyState';
import { AutoCamera } from './AutoCamera';
import { PHONE_SHAPE, type CameraHandle, type CameraProps } from './camera';
import { Framed } from './Framed';
import type { ManualMode } from './useManualMode';

interface Props {
  readonly ref: Ref<CameraHandle>;
  readonly format: Photo['format'];
  readonly manual: ManualMode;
  readonly onReady: (ready: boolean) => void;
}

export function Viewfinder({ ref, format, manual, onReady }: Props): ReactElement {
  const { t } = useTranslation();
  const [shape, setShape] = useState(PHONE_SHAPE);
  const [failed, setFailed] = useState(false);
  useEffect(() => () => onReady(false), [onReady]);
  if (failed) return <EmptyState>{t('scan.noCamera')}</EmptyState>;

  const Manual = manual.module?.ManualCamera;
  const events: Omit<CameraProps, 'ref'> = {
    onReady(size) {
      setShape(size);
      onReady(true);
    },
    onError() {
      setFailed(true);
      onReady(false);
    },
  };
  return (
    <Framed shape={shape} frame={guideRect(format, shape)}>
      {() =>
        Manual ? (
          <Manual
            ref={ref}
            {...events}
            exposure={manual.controls?.exposure ?? null}
            onLimits={manual.setControls}
          />
        ) : (
          <AutoCamera ref={ref} {...events} />
        )
      }
    </Framed>
  );
}
