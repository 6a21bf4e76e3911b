export const chemicals = {
  title: 'Produits',
  empty: 'Aucun produit. Ajoutez-en un pour l’utiliser dans vos recettes et suivre ses lots.',
  add: 'Ajouter un produit',
  edit: 'Modifier le produit',
  type: 'Type',
  types: {
    developer: 'Révélateur',
    stop: 'Bain d’arrêt',
    fixer: 'Fixateur',
    wetting: 'Agent mouillant',
    bleach: 'Blanchiment',
    blix: 'Blix',
    stabilizer: 'Stabilisant',
    other: 'Autre',
  },
  defaultDilution: 'Dilution par défaut',
  deleteBody_one: '{{count}} lot sera aussi supprimé. Les recettes et le journal gardent son nom.',
  deleteBody_many:
    '{{count}} lots seront aussi supprimés. Les recettes et le journal gardent son nom.',
  deleteBody_other:
    '{{count}} lots seront aussi supprimés. Les recettes et le journal gardent son nom.',
};

export const batches = {
  title: 'Lots',
  batch: 'Lot',
  empty: 'Aucun lot. Ajoutez-en un quand vous préparez ce produit.',
  add: 'Ajouter un lot',
  mixedAt: 'Préparé le',
  volume: 'Volume',
  capacity: 'Capacité en films (facultatif)',
  rollsUsed: 'Films traités',
  used: 'Films : {{used}}',
  usedOf: 'Films : {{used}} sur {{capacity}}',
  exhausted: 'Épuisé',
  exhaustedWarning: 'Ce lot est épuisé et risque de sous-développer.',
  overCapacity: 'Ces films dépassent la capacité du lot.',
};

export const journal = {
  title: 'Journal',
  empty: 'Aucune entrée. Terminez un développement ou ajoutez-en une ici.',
  add: 'Ajouter une entrée',
  entry: 'Entrée du journal',
  date: 'Date',
  rating: 'Note',
  rated: 'Note : {{rating}} sur 5',
};

export const settings = {
  title: 'Réglages',
  units: 'Unités',
  unitSystems: {
    metric: 'Métriques',
    imperial: 'Impériales',
  },
  temperature: 'Température',
  volume: 'Volume',
  language: 'Langue',
  languageOffer: 'Cette app existe aussi en {{language}}.',
  outputFormat: 'Format de sortie par défaut',
};
