import type { Translation } from '../translation';
import * as alerts from './alerts';
import * as backup from './backup';
import * as common from './common';
import * as forms from './forms';
import * as library from './library';
import * as recipe from './recipe';
import * as scan from './scan';
import * as setup from './setup';
import * as timer from './timer';

/** French, model-made. */
export const fr: Translation = {
  ...alerts,
  ...backup,
  ...common,
  ...forms,
  ...library,
  ...recipe,
  ...scan,
  ...setup,
  ...timer,
};
