export const chemicals = {
  title: 'Chimici',
  empty: 'Ancora nessun chimico. Aggiungine uno per usarlo nelle ricette e seguirne i lotti.',
  add: 'Aggiungi chimico',
  edit: 'Modifica chimico',
  type: 'Tipo',
  types: {
    developer: 'Rivelatore',
    stop: 'Arresto',
    fixer: 'Fissaggio',
    wetting: 'Imbibente',
    bleach: 'Sbianca',
    blix: 'Sbianca-fix',
    stabilizer: 'Stabilizzatore',
    other: 'Altro',
  },
  defaultDilution: 'Diluizione predefinita',
  deleteBody_one: 'Viene eliminato anche {{count}} lotto. Ricette e diario ne conservano il nome.',
  deleteBody_many:
    'Vengono eliminati anche {{count}} lotti. Ricette e diario ne conservano il nome.',
  deleteBody_other:
    'Vengono eliminati anche {{count}} lotti. Ricette e diario ne conservano il nome.',
};

export const batches = {
  title: 'Lotti',
  batch: 'Lotto',
  empty: 'Ancora nessun lotto. Aggiungine uno quando prepari questo chimico.',
  add: 'Aggiungi lotto',
  mixedAt: 'Preparato il',
  volume: 'Volume',
  capacity: 'Capacità in rullini (facoltativa)',
  rollsUsed: 'Rullini trattati',
  used: 'Rullini: {{used}}',
  usedOf: 'Rullini: {{used}} su {{capacity}}',
  exhausted: 'Esaurito',
  warnings: {
    exhaustedDeveloper: 'Questo lotto è esaurito e potrebbe sviluppare poco.',
    exhausted: 'Questo lotto è esaurito e potrebbe non agire più.',
    overCapacity: 'Con questi rullini il lotto supera la sua capacità.',
    overused:
      'Così il lotto supera i {{most}} rullini per litro, e più tempo potrebbe non bastare.',
  },
  reuseQuestion:
    'Questo lotto è {{volume}} di soluzione di lavoro che rimetti in bottiglia e riusi?',
  reused: 'Rimesso in bottiglia e riusato',
  reuse: {
    yes: 'Sì, riusato',
    no: 'No, fresco ogni volta',
    ask: 'Chiedi quando serve',
  },
  isReused: 'Riusato: ogni rullino aggiunge tempo.',
  isFresh: 'Fresco ogni volta: il tempo non cambia.',
  change: 'Cambia',
};

export const journal = {
  title: 'Diario',
  empty: 'Ancora nessuna voce. Completa uno sviluppo o aggiungine una qui.',
  add: 'Aggiungi voce',
  entry: 'Voce del diario',
  date: 'Data',
  rating: 'Valutazione',
  rated: 'Voto {{rating}} su 5',
  search: 'Cerca pellicola, rivelatore o note',
  noMatch: 'Nessuna voce per «{{query}}». Prova con meno parole.',
  again: 'Ripeti',
  asRun: 'Come è stato sviluppato',
};

export const settings = {
  title: 'Impostazioni',
  units: 'Unità',
  unitSystems: {
    metric: 'Metriche',
    imperial: 'Imperiali',
  },
  temperature: 'Temperatura',
  volume: 'Volume',
  language: 'Lingua',
  languageOffer: 'Questa app è disponibile anche in {{language}}.',
  outputFormat: 'Formato di uscita predefinito',
};
