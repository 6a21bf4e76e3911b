import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

import { createNotifier } from './alerts/notifier';
import { createWakefulness } from './awake/wakefulness';
import { brightness } from './brightness/brightness';
import { systemClock, withBeat } from './clock';
import { createCuePlayer } from './cues/cuePlayer';
import { readDeviceLocale } from './deviceLocale';
import { exchange } from './files/exchange';
import { files } from './files/files';
import { namingFailures } from './files/namingFailures';
import { readIdentity } from './identity';
import { createKeepAwake } from './keepAwake';
import { followOtherTabs } from './otherTabs';
import { appPresence } from './presence';
import { loadImaging } from './scan/loadImaging';
import { createRepository } from './storage/repository';
import type { Services } from './types';

/** Not `randomUUID`, which a browser withholds from a page served over plain HTTP. */
const newId = (): string => v4({ random: getRandomBytes(16) });

export function createServices(): Services {
  const clock = withBeat(systemClock);
  const cues = createCuePlayer(clock);
  return {
    brightness,
    clock,
    cues,
    exchange,
    files: namingFailures(files),
    followOtherTabs,
    identity: readIdentity(),
    keepAwake: createKeepAwake(),
    loadImaging,
    locale: readDeviceLocale(),
    newId,
    notifier: createNotifier(clock),
    presence: appPresence,
    repository: createRepository(AsyncStorage, newId),
    wakefulness: createWakefulness(clock, appPresence, cues),
  };
}
