export const chemicals = {
  title: 'Chemie',
  empty: 'Noch keine Chemie. Füge etwas hinzu, um es in Rezepten zu nutzen und Ansätze zu zählen.',
  add: 'Chemie hinzufügen',
  edit: 'Chemie bearbeiten',
  type: 'Art',
  types: {
    developer: 'Entwickler',
    stop: 'Stoppbad',
    fixer: 'Fixierer',
    wetting: 'Netzmittel',
    bleach: 'Bleichbad',
    blix: 'Bleichfix',
    stabilizer: 'Stabilisator',
    other: 'Sonstiges',
  },
  defaultDilution: 'Übliche Verdünnung',
  deleteBody_one: '{{count}} Ansatz wird mitgelöscht. Rezepte und Journal behalten den Namen.',
  deleteBody_other: '{{count}} Ansätze werden mitgelöscht. Rezepte und Journal behalten den Namen.',
};

export const batches = {
  title: 'Ansätze',
  batch: 'Ansatz',
  empty: 'Noch keine Ansätze. Füge einen hinzu, wenn du diese Chemie ansetzt.',
  add: 'Ansatz hinzufügen',
  mixedAt: 'Angesetzt am',
  volume: 'Volumen',
  capacity: 'Kapazität in Filmen (optional)',
  rollsUsed: 'Verarbeitete Filme',
  used: 'Filme: {{used}}',
  usedOf: 'Filme: {{used}} von {{capacity}}',
  exhausted: 'Erschöpft',
  warnings: {
    exhaustedDeveloper: 'Dieser Ansatz ist erschöpft und entwickelt vielleicht zu schwach.',
    exhausted: 'Dieser Ansatz ist erschöpft und wirkt vielleicht nicht mehr.',
    overCapacity: 'Mit diesen Filmen wird die Kapazität des Ansatzes überschritten.',
    overused:
      'Damit kommt der Ansatz auf über {{most}} Filme je Liter. Mehr Zeit gleicht das vielleicht nicht aus.',
  },
  reuseQuestion: 'Sind das {{volume}} Arbeitslösung, die du zurückgießt und wieder verwendest?',
  reused: 'Wird zurückgegossen und wieder verwendet',
  reuse: {
    yes: 'Ja, wiederverwendet',
    no: 'Nein, jedes Mal frisch',
    ask: 'Bei Bedarf fragen',
  },
  isReused: 'Wiederverwendet: Jeder Film verlängert die Zeit.',
  isFresh: 'Jedes Mal frisch: Die Zeit bleibt gleich.',
  change: 'Ändern',
};

export const journal = {
  title: 'Journal',
  empty: 'Noch keine Einträge. Schließe eine Entwicklung ab oder füge hier einen hinzu.',
  add: 'Eintrag hinzufügen',
  entry: 'Journaleintrag',
  date: 'Datum',
  rating: 'Bewertung',
  rated: 'Bewertung {{rating}} von 5',
  search: 'Film, Entwickler oder Notiz suchen',
  noMatch: 'Kein Eintrag passt zu „{{query}}“. Versuche weniger Wörter.',
  again: 'Erneut',
  asRun: 'So wurde entwickelt',
};

export const settings = {
  title: 'Einstellungen',
  units: 'Einheiten',
  unitSystems: {
    metric: 'Metrisch',
    imperial: 'Imperial',
  },
  temperature: 'Temperatur',
  volume: 'Volumen',
  language: 'Sprache',
  languageOffer: 'Diese App gibt es auch auf {{language}}.',
  outputFormat: 'Standard-Ausgabeformat',
};
