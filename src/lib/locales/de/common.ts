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
    'Deine Daten ließen sich nicht öffnen. Nichts wurde gelöscht. Schließe die App und öffne sie erneut.',
  newerVersion:
    'Deine Daten stammen aus einer neueren Version der App und bleiben unverändert. Aktualisiere die App, um sie zu nutzen.',
};
