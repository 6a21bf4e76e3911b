export const backup = {
  title: 'Kopia zapasowa',
  hint: 'Nic nie trafia do chmury. Kopia zapasowa to jedyna druga kopia receptur, notatek i zdjęć.',
  export: 'Eksportuj kopię',
  restore: 'Przywróć z kopii',
  working: 'W toku… {{percent}} %',
  confirmTitle: 'Zastąpić wszystko tą kopią?',
  confirmBody: 'Obecne dane zostaną usunięte, a ustawienia zastąpione.',
  count: '{{name}}: teraz {{now}}, w kopii {{then}}',
  recipes: 'Receptury',
  replace: 'Zastąp',
  restored: 'Kopia została przywrócona.',
  recovered:
    'Część danych zniknęła lub była nieczytelna i odzyskano ją z kopii awaryjnej aplikacji. Sprawdź ostatnie zmiany.',
  errors: {
    duringRun: 'Nie można przywracać podczas wywoływania. Najpierw je dokończ lub przerwij.',
    notBackup: 'Ten plik nie jest kopią z tej aplikacji. Niczego nie zmieniono.',
    cutShort: 'Ta kopia jest niepełna lub uszkodzona. Niczego nie zmieniono.',
    damaged: 'W tej kopii plik {{file}} jest uszkodzony. Niczego nie zmieniono.',
    missing: 'W tej kopii brakuje pliku {{file}}. Niczego nie zmieniono.',
    path: 'Ta kopia wskazuje plik spoza folderu zdjęć: {{file}}. Niczego nie zmieniono.',
    record: 'Ta kopia ma błędny rekord w {{place}}. Niczego nie zmieniono.',
    newer:
      'Ta kopia ma format {{version}} z nowszej wersji. Zaktualizuj aplikację, aby ją przywrócić.',
    tooLarge: 'Kopia może mieć najwyżej {{max}} GB.',
    lost: 'Na urządzeniu brakuje pliku {{file}}. Usuń to zdjęcie i eksportuj ponownie.',
    restoreFailed: 'Nie udało się przywrócić kopii. Sprawdź wolne miejsce. Niczego nie zmieniono.',
  },
};
