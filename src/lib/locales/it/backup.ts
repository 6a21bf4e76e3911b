export const backup = {
  title: 'Backup',
  hint: 'Nulla viene salvato nel cloud. Il backup è l’unica altra copia di ricette, note e foto.',
  export: 'Esporta backup',
  restore: 'Ripristina da backup',
  working: 'In corso… {{percent}} %',
  confirmTitle: 'Sostituire tutto con questo backup?',
  confirmBody: 'I dati attuali vengono cancellati e anche le impostazioni sostituite.',
  count: '{{name}}: {{now}} ora, {{then}} nel backup',
  recipes: 'Ricette',
  replace: 'Sostituisci',
  restored: 'Il backup è stato ripristinato.',
  recovered:
    'Alcuni dati mancavano o erano illeggibili e sono stati recuperati dalla copia di riserva dell’app. Controlla le ultime modifiche.',
  errors: {
    duringRun: 'Non si può ripristinare durante uno sviluppo. Prima completalo o abbandonalo.',
    notBackup: 'Quel file non è un backup di questa app. Nulla è stato modificato.',
    cutShort: 'Quel backup è incompleto o danneggiato. Nulla è stato modificato.',
    damaged: 'In quel backup, {{file}} è danneggiato. Nulla è stato modificato.',
    missing: 'In quel backup manca {{file}}. Nulla è stato modificato.',
    path: 'Quel backup indica un file fuori dalla cartella delle foto: {{file}}. Nulla è stato modificato.',
    record: 'Quel backup ha un dato errato in {{place}}. Nulla è stato modificato.',
    newer:
      'Quel backup è nel formato {{version}}, di una versione più recente. Aggiorna l’app per ripristinarlo.',
    tooLarge: 'Un backup contiene al massimo {{max}} GB.',
    lost: '{{file}} manca su questo dispositivo. Elimina la sua foto ed esporta di nuovo.',
    restoreFailed:
      'Impossibile ripristinare il backup. Controlla lo spazio libero. Nulla è stato modificato.',
  },
};
