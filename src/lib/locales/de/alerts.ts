export const alerts = {
  left: 'Noch {{time}}, Ende {{end}}',
  ends: 'Ende {{end}}',
  paused: 'Pausiert, noch {{time}}',
  ended: '{{step}} ist zu Ende',
  waiting: 'Wechsle das Bad und starte dann in der App: {{step}}.',
  openApp: 'Öffne jetzt die App, sonst bleiben die Signale aus.',
  statusChannel: 'Restzeit',
  test: 'Mit gesperrtem Telefon testen',
  testTitle: 'Testhinweis',
  testBody: 'So klingt ein Signal, wenn die App beendet wurde.',
  readiness: {
    ready: 'Hinweise im Hintergrund sind bereit.',
    refused: 'Hinweise oder ihre Töne sind aus. Stoppt die App, bleiben die Signale aus.',
    inexact: 'Genaue Wecker sind aus, daher können Hinweise Minuten zu spät kommen.',
    failed: 'Hinweise ließen sich nicht einrichten. Lass die App geöffnet.',
    tabOnly: 'Im Browser muss dieser Tab für die Signale offen und im Vordergrund sein.',
    awake: 'Gesperrt spielt die App ihre Signale selbst, auch wenn das Telefon stumm ist.',
    alertsOnly:
      'Gesperrt geben nur Hinweise Signale, und ein stummes Telefon kann sie unterdrücken.',
    late: 'Zuletzt kamen die Hinweise auf diesem Telefon zu spät. Nimm die App vom Energiesparen aus oder lass sie geöffnet.',
    gap: 'Dieses Rezept hat mehr Signale, als Hinweise fassen: Stoppt die App, reichen sie womöglich nur {{time}}, dann musst du sie öffnen.',
  },
  banner: {
    refused: 'Hinweise sind aus. Zu den Einstellungen',
    inexact: 'Exakte Wecker sind aus. Zu den Einstellungen',
    failed: 'Keine Hinweise. App offen lassen.',
    tabOnly: 'Signale nur bei offenem Tab.',
    late: 'Hinweise verspätet. App offen lassen.',
  },
  awake: 'Spielt die Signale des Timers',
  tested: {
    ahead:
      'Sperre jetzt das Telefon. Nach {{app}} s spielt die App zwei steigende Töne, nach {{alert}} s folgt ein Hinweis mit fallenden Tönen.',
    played:
      'Die steigenden Töne spielte die App selbst, bei gesperrtem Telefon und mit Medienlautstärke.',
    notLocked:
      'Das Telefon war bei den steigenden Tönen der App nicht gesperrt. Teste noch einmal.',
    silent:
      'Die App konnte ihre steigenden Töne nicht spielen. Gesperrt bleiben also nur die Hinweise.',
    alert:
      'Die fallenden Töne sind der Hinweis. Hörst du sie nicht, prüfe Klingelton und Weckerlautstärke.',
  },
};
