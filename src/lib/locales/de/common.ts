export const common = {
  appName: 'Film Development Assistant',
  back: 'Zurück',
  cancel: 'Abbrechen',
  dismiss: 'Schließen',
  done: 'Fertig',
  save: 'Speichern',
  edit: 'Bearbeiten',
  delete: 'Löschen',
  undo: 'Rückgängig',
  openSettings: 'Einstellungen öffnen',
  tabs: {
    develop: 'Entwickeln',
    scan: 'Scannen',
    photos: 'Fotos',
    more: 'Mehr',
  },
  crash: {
    title: 'Die Ansicht ließ sich nicht darstellen',
    body: 'Eine laufende Entwicklung behält ihre Zeit und ihre Signale.',
    retry: 'Erneut versuchen',
  },
};

export const errors = {
  saveFailed: 'Speichern fehlgeschlagen. Gib Speicherplatz frei und versuche es erneut.',
  runSaveFailed: 'Entwicklung nicht gespeichert. Lass die App geöffnet.',
  unreadable_one:
    '{{count}} gespeicherter Eintrag war nicht lesbar. Er wurde beiseitegelegt, nicht gelöscht.',
  unreadable_other:
    '{{count}} gespeicherte Einträge waren nicht lesbar. Sie wurden beiseitegelegt, nicht gelöscht.',
  storageFailed:
    'Deine Daten ließen sich nicht lesen. Nichts wurde gelöscht. Bleibt das so, starte die App neu.',
  newerVersion:
    'Deine Daten stammen aus einer neueren Version der App und bleiben unverändert. Aktualisiere die App, um sie zu nutzen.',
  unexpected:
    'In der App ist ein Fehler aufgetreten. Die Ursache steht in den Einstellungen unter „Diagnose teilen“.',
  olderVersion: 'Deine Daten haben ein für diese App zu altes Format und bleiben unverändert.',
  rollsNotCounted: 'Die Filme sind noch nicht im Ansatz gespeichert. Die App versucht es weiter.',
  noFiles:
    'Dieser Browser erlaubt der Seite keine Dateien. Nutze HTTPS oder localhost, ohne privates Fenster.',
};
