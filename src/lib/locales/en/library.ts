export const chemicals = {
  title: 'Chemicals',
  empty: 'No chemicals yet. Add one to use it in recipes and to keep count of its batches.',
  add: 'Add chemical',
  edit: 'Edit chemical',
  type: 'Type',
  types: {
    developer: 'Developer',
    stop: 'Stop bath',
    fixer: 'Fixer',
    wetting: 'Wetting agent',
    bleach: 'Bleach',
    blix: 'Blix',
    stabilizer: 'Stabiliser',
    other: 'Other',
  },
  defaultDilution: 'Default dilution',
  deleteBody_one: '{{count}} batch goes with it. Recipes and the journal keep its name.',
  deleteBody_other: '{{count}} batches go with it. Recipes and the journal keep its name.',
};

export const batches = {
  title: 'Batches',
  batch: 'Batch',
  empty: 'No batches yet. Add one when you mix this chemical.',
  add: 'Add batch',
  mixedAt: 'Mixed on',
  volume: 'Volume',
  capacity: 'Capacity in rolls (optional)',
  rollsUsed: 'Rolls processed',
  used: 'Rolls: {{used}}',
  usedOf: 'Rolls: {{used}} of {{capacity}}',
  exhausted: 'Exhausted',
  warnings: {
    exhaustedDeveloper: 'This batch is exhausted, and may develop weakly.',
    exhausted: 'This batch is exhausted, and may no longer do its job.',
    overCapacity: 'These rolls take the batch past its capacity.',
    overused:
      'This run takes the batch past {{most}} rolls a litre, where more time may not make up for it.',
  },
  reuseQuestion: 'Is this batch {{volume}} of working solution that you pour back and use again?',
  reused: 'Poured back and used again',
  reuse: {
    yes: 'Yes, reused',
    no: 'No, fresh each time',
    ask: 'Ask when it matters',
  },
  isReused: 'Reused, so each roll adds time.',
  isFresh: 'Fresh each time, so no time is added.',
  change: 'Change',
};

export const journal = {
  title: 'Journal',
  empty: 'No entries yet. Finish a run, or add one here.',
  add: 'Add entry',
  entry: 'Journal entry',
  date: 'Date',
  rating: 'Rating',
  rated: 'Rated {{rating}} of 5',
  search: 'Search film, developer or notes',
  noMatch: 'No entry matches “{{query}}”. Try fewer words.',
  again: 'Run again',
  asRun: 'As developed',
};

export const settings = {
  title: 'Settings',
  units: 'Units',
  unitSystems: {
    metric: 'Metric',
    imperial: 'Imperial',
  },
  temperature: 'Temperature',
  volume: 'Volume',
  language: 'Language',
  languageOffer: 'This app is also in {{language}}.',
  outputFormat: 'Default output format',
};
