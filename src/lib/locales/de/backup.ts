export const backup = {
  title: 'Sicherung',
  hint: 'Die App sendet nichts. Exportiere eine Sicherung, um Rezepte, Notizen und Fotos woanders aufzubewahren.',
  export: 'Sicherung exportieren',
  restore: 'Sicherung wiederherstellen',
  working: 'In Arbeit … {{percent}} %',
  confirmTitle: 'Alles durch diese Sicherung ersetzen?',
  confirmBody: 'Die jetzigen Daten werden gelöscht, auch die Einstellungen werden ersetzt.',
  count: '{{name}}: jetzt {{now}}, in der Sicherung {{then}}',
  recipes: 'Rezepte',
  replace: 'Ersetzen',
  restored: 'Die Sicherung wurde wiederhergestellt.',
  recovered:
    'Einige Daten fehlten oder waren unlesbar und wurden aus der Reservekopie der App geholt. Prüfe deine letzten Änderungen.',
  errors: {
    duringRun:
      'Während einer Entwicklung lässt sich nichts wiederherstellen. Beende oder verwirf sie zuerst.',
    notBackup: 'Diese Datei ist keine Sicherung dieser App. Nichts wurde geändert.',
    cutShort: 'Diese Sicherung ist unvollständig oder beschädigt. Nichts wurde geändert.',
    damaged: 'In dieser Sicherung ist {{file}} beschädigt. Nichts wurde geändert.',
    missing: 'In dieser Sicherung fehlt {{file}}. Nichts wurde geändert.',
    path: 'Diese Sicherung nennt eine Datei außerhalb ihres Fotoordners: {{file}}. Nichts wurde geändert.',
    record: 'Diese Sicherung hat einen fehlerhaften Eintrag bei {{place}}. Nichts wurde geändert.',
    newer:
      'Diese Sicherung hat Format {{version}} aus einer neueren App-Version. Aktualisiere die App, um sie wiederherzustellen.',
    tooLarge: 'Eine Sicherung fasst höchstens {{max}} GB.',
    older:
      'Diese Sicherung hat das Format {{version}}, das für diese App zu alt ist. Nichts wurde geändert.',
    encrypted:
      'Diese ZIP-Datei ist verschlüsselt. Entpacke sie mit dem Passwort und packe sie ohne Passwort neu.',
    compression:
      'Diese ZIP-Datei nutzt eine Kompression, die die App nicht liest, etwa Deflate64. Packe sie mit einfachem Deflate neu.',
    notUtf8:
      'In dieser Sicherung ist {{file}} als UTF-16 oder UTF-32 gespeichert. Speichere die Datei als UTF-8. Nichts wurde geändert.',
    dataTooLarge: 'Die data.json einer Sicherung fasst höchstens {{max}} MB an Einträgen.',
    tooManyFiles: 'Eine Sicherung fasst höchstens {{max}} Fotodateien.',
    tooMany:
      'Zu viele Einträge für eine Sicherung. Die Grenze liegt bei {{max}} je Art. Nichts wurde geändert.',
    browserQuota:
      'Das Limit dieses Browsers für die Seite reicht nicht für die Sicherung neben deinen jetzigen Einträgen. Nichts wurde geändert.',
    incomplete:
      'Exportiert, doch dieses Foto ist unvollständig, weil eine Datei auf dem Gerät fehlt: {{photo}}. Unvollständige Fotos: {{number}}.',
  },
};

export const diagnostics = {
  title: 'Diagnose',
  hint: 'Ein kurzes Protokoll von Fehlern und Signalzeiten, ohne deine Texte. Es verlässt das Gerät nur, wenn du es teilst.',
  share: 'Diagnose teilen',
};
