import type { Resource } from 'i18next';

import { en } from './en';

export const resources: Resource = { en: { translation: en } };
