export const common = {
  appName: 'Film Development Assistant',
  back: 'Indietro',
  cancel: 'Annulla',
  dismiss: 'Chiudi',
  done: 'Fine',
  save: 'Salva',
  edit: 'Modifica',
  delete: 'Elimina',
  undo: 'Annulla',
  openSettings: 'Apri le impostazioni',
  tabs: {
    develop: 'Sviluppa',
    scan: 'Scansiona',
    photos: 'Foto',
    more: 'Altro',
  },
  crash: {
    title: 'Impossibile mostrare la schermata',
    body: 'Uno sviluppo in corso mantiene il tempo e i segnali.',
    retry: 'Riprova',
  },
};

export const errors = {
  saveFailed: 'Impossibile salvare. Libera spazio e riprova.',
  runSaveFailed: 'Sviluppo non salvato. Tieni l’app aperta.',
  unreadable_one:
    'Impossibile leggere {{count}} elemento salvato. È stato messo da parte, non cancellato.',
  unreadable_many:
    'Impossibile leggere {{count}} elementi salvati. Sono stati messi da parte, non cancellati.',
  unreadable_other:
    'Impossibile leggere {{count}} elementi salvati. Sono stati messi da parte, non cancellati.',
  storageFailed:
    'Impossibile leggere i tuoi dati. Nulla è stato cancellato. Se continua, chiudi l’app e riaprila.',
  newerVersion:
    'I tuoi dati provengono da una versione più recente e sono intatti. Aggiorna l’app per usarli.',
  unexpected:
    'Qualcosa è andato storto nell’app. La causa è nelle impostazioni, in «Condividi diagnostica».',
  olderVersion: 'I tuoi dati sono in un formato troppo vecchio per questa app e restano intatti.',
  rollsNotCounted: 'I rullini non sono ancora stati salvati nel lotto. L’app continua a provare.',
  noFiles:
    'Questo browser non concede file alla pagina. Usa HTTPS o localhost, fuori da una finestra privata.',
};
