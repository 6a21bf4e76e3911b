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
  warnings: {
    exhaustedDeveloper: 'Ce lot est épuisé et risque de sous-développer.',
    exhausted: 'Ce lot est épuisé et risque de ne plus agir.',
    overCapacity: 'Avec ces films, le lot dépasse sa capacité.',
    overused:
      'Le lot dépassera {{most}} films par litre, et allonger le temps peut ne plus suffire.',
  },
  reuseQuestion:
    'Ce lot est-il {{volume}} de solution de travail que vous reversez et réutilisez ?',
  reused: 'Reversé et réutilisé',
  reuse: {
    yes: 'Oui, réutilisé',
    no: 'Non, neuf à chaque fois',
    ask: 'Demander au besoin',
  },
  isReused: 'Réutilisé : chaque film allonge le temps.',
  isFresh: 'Neuf à chaque fois : le temps ne change pas.',
  change: 'Modifier',
};

export const journal = {
  title: 'Journal',
  empty: 'Aucune entrée. Terminez un développement ou ajoutez-en une ici.',
  add: 'Ajouter une entrée',
  entry: 'Entrée du journal',
  date: 'Date',
  rating: 'Note',
  rated: 'Note : {{rating}} sur 5',
  search: 'Chercher film, révélateur ou note',
  noMatch: 'Aucune entrée pour « {{query}} ». Essayez avec moins de mots.',
  again: 'Refaire',
  asRun: 'Développement effectué',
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
