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
  exhaustedWarning: 'This batch is exhausted, and may develop weakly.',
  overCapacity: 'These rolls take the batch past its capacity.',
};

export const journal = {
  title: 'Journal',
  empty: 'No entries yet. Finish a run, or add one here.',
  add: 'Add entry',
  entry: 'Journal entry',
  date: 'Date',
  rating: 'Rating',
  rated: 'Rated {{rating}} of 5',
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
