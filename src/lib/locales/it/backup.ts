export const backup = {
  title: 'Backup',
  hint: 'L’app non invia nulla. Esporta un backup per conservare altrove ricette, note e foto.',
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
    older:
      'Quel backup è nel formato {{version}}, troppo vecchio per questa app. Nulla è stato modificato.',
    encrypted: 'Quello zip è cifrato. Estrailo con la sua password e comprimilo di nuovo senza.',
    compression:
      'Quello zip usa una compressione che l’app non legge, come Deflate64. Comprimilo di nuovo con Deflate semplice.',
    notUtf8:
      'In quel backup, {{file}} è salvato in UTF-16 o UTF-32. Salvalo in UTF-8. Nulla è stato modificato.',
    dataTooLarge: 'Il data.json di un backup può contenere al massimo {{max}} MB di dati.',
    tooManyFiles: 'Un backup può contenere al massimo {{max}} file di foto.',
    tooMany:
      'Troppi elementi per un backup. Il limite è {{max}} per tipo. Nulla è stato modificato.',
    browserQuota:
      'Il limite di questo browser per la pagina non basta per il backup insieme ai dati attuali. Nulla è stato modificato.',
    incomplete:
      'Esportato, ma questa foto è incompleta perché manca un file sul dispositivo: {{photo}}. Foto incomplete: {{number}}.',
  },
};

export const diagnostics = {
  title: 'Diagnostica',
  hint: 'Un breve registro di errori e orari dei segnali, senza nulla di ciò che hai scritto. Lascia il dispositivo solo se lo condividi.',
  share: 'Condividi diagnostica',
};
