export const backup = {
  title: 'Sicherung',
  hint: 'Nichts liegt in einer Cloud. Eine Sicherung ist die einzige weitere Kopie deiner Rezepte, Notizen und Fotos.',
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
    lost: '{{file}} fehlt auf diesem Gerät. Lösche das zugehörige Foto und exportiere erneut.',
    restoreFailed:
      'Die Sicherung ließ sich nicht wiederherstellen. Prüfe den freien Speicher. Nichts wurde geändert.',
  },
};
