export const chemicals = {
  title: 'Chemia',
  empty: 'Nie ma jeszcze chemii. Dodaj produkt, aby używać go w recepturach i śledzić partie.',
  add: 'Dodaj produkt',
  edit: 'Edytuj produkt',
  type: 'Rodzaj',
  types: {
    developer: 'Wywoływacz',
    stop: 'Przerywacz',
    fixer: 'Utrwalacz',
    wetting: 'Zwilżacz',
    bleach: 'Odbielacz',
    blix: 'Blix',
    stabilizer: 'Stabilizator',
    other: 'Inny',
  },
  defaultDilution: 'Domyślne rozcieńczenie',
  deleteBody_one: 'Zniknie też {{count}} partia. Receptury i dziennik zachowają nazwę.',
  deleteBody_few: 'Znikną też {{count}} partie. Receptury i dziennik zachowają nazwę.',
  deleteBody_many: 'Zniknie też {{count}} partii. Receptury i dziennik zachowają nazwę.',
  deleteBody_other: 'Zniknie też {{count}} partii. Receptury i dziennik zachowają nazwę.',
};

export const batches = {
  title: 'Partie',
  batch: 'Partia',
  empty: 'Nie ma jeszcze partii. Dodaj ją, gdy przygotujesz ten roztwór.',
  add: 'Dodaj partię',
  mixedAt: 'Data przygotowania',
  volume: 'Objętość',
  capacity: 'Wydajność w filmach (opcjonalnie)',
  rollsUsed: 'Wywołane filmy',
  used: 'Filmy: {{used}}',
  usedOf: 'Filmy: {{used}} z {{capacity}}',
  exhausted: 'Wyczerpana',
  warnings: {
    exhaustedDeveloper: 'Ta partia jest wyczerpana i może wywoływać za słabo.',
    exhausted: 'Ta partia jest wyczerpana i może już nie działać.',
    overCapacity: 'Te filmy przekroczą wydajność partii.',
    overused: 'Partia przekroczy {{most}} filmów na litr i dłuższy czas może tego nie wyrównać.',
  },
  reuseQuestion:
    'Czy ta partia to {{volume}} roztworu roboczego, który zlewasz z powrotem i używasz ponownie?',
  reused: 'Zlewana z powrotem i używana ponownie',
  reuse: {
    yes: 'Tak, wielokrotnie',
    no: 'Nie, zawsze świeży',
    ask: 'Zapytaj w razie potrzeby',
  },
  isReused: 'Używana ponownie: każdy film wydłuża czas.',
  isFresh: 'Zawsze świeży roztwór: czas bez zmian.',
  change: 'Zmień',
};

export const journal = {
  title: 'Dziennik',
  empty: 'Nie ma jeszcze wpisów. Dokończ wywoływanie lub dodaj wpis tutaj.',
  add: 'Dodaj wpis',
  entry: 'Wpis w dzienniku',
  date: 'Data',
  rating: 'Ocena',
  rated: 'Ocena {{rating}} z 5',
  search: 'Szukaj filmu, wywoływacza, notatki',
  noMatch: 'Brak wpisów dla „{{query}}”. Wpisz mniej słów.',
  again: 'Powtórz',
  asRun: 'Przebieg wywoływania',
};

export const settings = {
  title: 'Ustawienia',
  units: 'Jednostki',
  unitSystems: {
    metric: 'Metryczne',
    imperial: 'Imperialne',
  },
  temperature: 'Temperatura',
  volume: 'Objętość',
  language: 'Język',
  languageOffer: 'Aplikacja ma też wersję w języku: {{language}}.',
  outputFormat: 'Domyślny format zapisu',
};
