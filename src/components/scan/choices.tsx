import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  filmFormatNames,
  filmFormats,
  filmTypeSchema,
  type FilmFormat,
  type FilmType,
} from '../../lib/schema/film';
import { outputFormatNames, settingsSchema, type OutputFormat } from '../../lib/schema/settings';
import { Choice } from '../ui/Choice';

interface Props<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** Each option gets this with its value. */
  readonly testID: string;
}

export function FormatChoice(props: Props<FilmFormat>): ReactElement {
  const { t } = useTranslation();
  return (
    <Choice
      {...props}
      label={t('scan.format')}
      values={filmFormats}
      nameOf={(value) => filmFormatNames[value]}
    />
  );
}

export function FilmTypeChoice(props: Props<FilmType>): ReactElement {
  const { t } = useTranslation();
  return (
    <Choice
      {...props}
      label={t('scan.filmType')}
      values={filmTypeSchema.options}
      nameOf={(value) => t(`scan.filmTypes.${value}`)}
    />
  );
}

export function OutputChoice(props: Props<OutputFormat> & { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Choice
      label={t('scan.output')}
      {...props}
      values={settingsSchema.shape.outputFormat.options}
      nameOf={(value) => outputFormatNames[value]}
    />
  );
}
