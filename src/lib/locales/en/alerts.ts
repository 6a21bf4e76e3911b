export const alerts = {
  left: '{{time}} left, ends {{end}}',
  ends: 'Ends {{end}}',
  paused: 'Paused with {{time}} left',
  ended: '{{step}} has ended',
  waiting: 'Change bath, then open the app to start {{step}}.',
  openApp: 'Open the app now, or the cues will stop.',
  statusChannel: 'Time left',
  test: 'Test with the phone locked',
  testTitle: 'Test alert',
  testBody: 'This is how a cue sounds if the app has been stopped.',
  readiness: {
    ready: 'Background alerts are ready.',
    refused: 'Background alerts or their sounds are off, so there are no cues if the app stops.',
    inexact: 'Exact alarms are off, so alerts can be minutes late.',
    failed: 'Background alerts could not be set. Keep the app open.',
    tabOnly: 'In a browser, cues need this tab open and in front.',
    awake: 'Locked, the app plays its cues itself, even on mute.',
    alertsOnly: 'Locked, only alerts give cues, and muting the phone can silence them.',
    late: 'In the last run, this phone’s alerts came late. Take the app off its battery saver, or keep it open.',
    gap: 'This recipe has more cues than alerts can hold: if the app stops, they may cover only {{time}} before you must open it.',
  },
  banner: {
    refused: 'Background alerts are off. Open settings',
    inexact: 'Exact alarms are off. Open settings',
    failed: 'Alerts failed. Keep the app open.',
    tabOnly: 'Cues need this tab open.',
    late: 'Alerts are late. Keep the app open.',
  },
  awake: 'Playing the timer’s cues',
  tested: {
    ahead:
      'Lock the phone now. The app plays two rising notes {{app}} s after your tap, and an alert rings falling notes after {{alert}} s.',
    played:
      'The rising notes were the app’s own, played with the phone locked, at the media volume.',
    notLocked: 'The phone was not locked when the app played its rising notes, so test again.',
    silent: 'The app could not play its rising notes, so a locked run would depend on alerts.',
    alert:
      'The falling notes are the alert. If you do not hear them, check the ringer and the alarm volume.',
  },
};
