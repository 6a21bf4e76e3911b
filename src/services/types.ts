import type { Notifier } from './alerts/types';
import type { Wakefulness } from './awake/types';
import type { Brightness } from './brightness/types';
import type { Clock } from './clock';
import type { CuePlayer } from './cues/types';
import type { DeviceLocale } from './deviceLocale';
import type { Exchange, Files } from './files/types';
import type { KeepAwake } from './keepAwake';
import type { OtherTabs } from './otherTabs';
import type { Presence } from './presence';
import type { Imaging } from './scan/types';
import type { Repository } from './storage/repository';

/** Everything that the app asks of the device. */
export interface Services {
  readonly brightness: Brightness;
  readonly clock: Clock;
  readonly cues: CuePlayer;
  readonly exchange: Exchange;
  readonly files: Files;
  readonly followOtherTabs: OtherTabs;
  /** The app's version and the device, for diagnostics. */
  readonly identity: string;
  readonly keepAwake: KeepAwake;
  readonly loadImaging: () => Promise<Imaging>;
  readonly locale: DeviceLocale;
  readonly newId: () => string;
  readonly notifier: Notifier;
  readonly presence: Presence;
  readonly repository: Repository;
  readonly wakefulness: Wakefulness;
}
