export const alerts = {
  titles: {
    agitate: 'Agitate · {{step}}',
    drain: 'Get ready to drain · {{step}}',
    change: 'Change bath · {{step}}',
  },
  left: '{{time}} left, ends {{end}}',
  ends: 'Ends {{end}}',
  paused: 'Paused with {{time}} left',
  ended: '{{step}} has ended',
  waiting: 'Change bath, then open the app to start {{step}}.',
  openApp: 'Open the app now, or the cues will stop.',
  statusChannel: 'Time left',
  test: 'Send a test alert',
  testSent:
    'Lock the phone now. The alert comes {{seconds}} s after your tap, and may be at another volume.',
  testTitle: 'Test alert',
  testBody: 'This is how a cue sounds with the phone locked.',
  readiness: {
    ready: 'Background alerts are ready.',
    refused: 'Background alerts or their sounds are off, so a locked phone gives no cues.',
    inexact: 'Exact alarms are off, so cues on a locked phone can be minutes late.',
    failed: 'Background alerts could not be set. Keep the app open.',
    tabOnly: 'In a browser, cues need this tab open and in front.',
  },
  banner: {
    refused: 'Background alerts are off. Open settings',
    inexact: 'Exact alarms are off. Open settings',
    failed: 'Alerts failed. Keep the app open.',
    tabOnly: 'Cues need this tab open.',
  },
};
