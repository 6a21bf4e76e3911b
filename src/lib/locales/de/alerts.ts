export const alerts = {
  titles: {
    agitate: 'Kippen · {{step}}',
    drain: 'Gleich ausgießen · {{step}}',
    change: 'Bad wechseln · {{step}}',
  },
  left: 'Noch {{time}}, Ende {{end}}',
  ends: 'Ende {{end}}',
  paused: 'Pausiert, noch {{time}}',
  ended: '{{step}} ist zu Ende',
  waiting: 'Wechsle das Bad und starte dann in der App: {{step}}.',
  openApp: 'Öffne jetzt die App, sonst bleiben die Signale aus.',
  statusChannel: 'Restzeit',
  test: 'Testhinweis senden',
  testSent:
    'Sperre jetzt das Telefon. Der Hinweis kommt {{seconds}} s nach dem Tippen und kann anders laut sein.',
  testTitle: 'Testhinweis',
  testBody: 'So klingt ein Signal bei gesperrtem Telefon.',
  readiness: {
    ready: 'Hinweise im Hintergrund sind bereit.',
    refused: 'Hinweise oder ihre Töne sind aus, ein gesperrtes Telefon gibt also keine Signale.',
    inexact:
      'Exakte Wecker sind aus, Signale können bei gesperrtem Telefon Minuten zu spät kommen.',
    failed: 'Hinweise ließen sich nicht einrichten. Lass die App geöffnet.',
    tabOnly: 'Im Browser muss dieser Tab für die Signale offen und im Vordergrund sein.',
  },
  banner: {
    refused: 'Hinweise sind aus. Zu den Einstellungen',
    inexact: 'Exakte Wecker sind aus. Zu den Einstellungen',
    failed: 'Keine Hinweise. App offen lassen.',
    tabOnly: 'Signale nur bei offenem Tab.',
  },
};
