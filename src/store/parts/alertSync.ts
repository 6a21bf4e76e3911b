import { changesFor } from '../../lib/alerts/changes';
import { identify, type Notification } from '../../lib/alerts/notification';
import { planNotifications } from '../../lib/alerts/plan';
import { createFormat } from '../../lib/format';
import { coalesced } from '../../lib/serialQueue';
import { advance } from '../../lib/timer/advance';
import type { Readiness } from '../../services/alerts/types';
import type { SliceContext } from '../types';

export interface AlertSync {
  /** Makes the system's notifications match the run. Nothing else schedules or cancels. */
  sync(): Promise<void>;
  /** The app has played, or the user has seen past, every alert due by now. */
  markSpent(): void;
}

export function createAlertSync({ set, get, services, i18n, log }: SliceContext): AlertSync {
  const { notifier, clock, presence } = services;
  const { t } = i18n;
  let spentUntil = 0;
  let leftAt: number | null = null;
  let labelledIn: string | undefined;
  /** The readiness under which every alarm was last set, in this process. */
  let armedWhen: Readiness | undefined;

  async function label(): Promise<void> {
    if (labelledIn === i18n.language) return;
    const language = i18n.language;
    await notifier.prepare({
      pause: t('timer.pause'),
      resume: t('timer.resume'),
      agitate: t('cues.agitate'),
      drain: t('cues.drain'),
      change: t('cues.change'),
      paused: t('cues.paused'),
      status: t('alerts.statusChannel'),
    });
    labelledIn = language;
  }

  function plan(now: number): Notification[] {
    const { run, settings, deviceLocale, testAlertAt } = get();
    const words = { t, format: createFormat({ ...settings, ...deviceLocale }) };
    const test = { title: t('alerts.testTitle'), body: t('alerts.testBody') };
    return [
      ...(run
        ? planNotifications({ run: advance(run, now), now, leftAt }, notifier.abilities, words)
        : []),
      ...(testAlertAt > now ? [identify({ ...test, kind: 'test', at: testAlertAt })] : []),
    ];
  }

  async function sync(): Promise<Readiness | 'failed'> {
    await label();
    const readiness = await notifier.readiness();
    if (readiness === 'tabOnly' || get().runUnknown) return readiness;
    const held = await notifier.held();
    const now = clock.now();
    const inFront = presence.isInFront();
    leftAt = inFront ? null : (leftAt ?? now);
    if (inFront || get().run?.position.state === 'paused') spentUntil = now;

    // A start with no screen comes from an alarm, which shows that the alarms are still there.
    const rearm = notifier.forgetsAlarms && inFront && armedWhen !== readiness;
    const room = notifier.abilities.alerts + notifier.abilities.cards;
    // Where only a sound or a channel is off, the other alerts still do some good.
    const wanted = readiness === 'unasked' ? [] : plan(now);
    let failed = false;
    for (const change of changesFor(wanted, held, { now, spentUntil, room, rearm })) {
      // One refusal must not cost the alerts after it.
      await (
        change.type === 'schedule'
          ? notifier.schedule(change.notification)
          : notifier[change.type](change.id)
      ).catch(() => (failed = true));
    }
    if (rearm && !failed) armedWhen = readiness;
    return failed && readiness === 'ready' ? 'failed' : readiness;
  }

  return {
    sync: coalesced(async () =>
      set({ alerts: await sync().catch((e) => (log.failure('alerts')(e), 'failed' as const)) }),
    ),
    markSpent() {
      spentUntil = clock.now();
    },
  };
}
