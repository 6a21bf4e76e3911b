export const common = {
  appName: 'Film Development Assistant',
  back: 'Wstecz',
  cancel: 'Anuluj',
  dismiss: 'Zamknij',
  done: 'Gotowe',
  save: 'Zapisz',
  edit: 'Edytuj',
  delete: 'Usuń',
  undo: 'Cofnij',
  openSettings: 'Otwórz ustawienia',
  tabs: {
    develop: 'Wywołaj',
    scan: 'Skanuj',
    photos: 'Zdjęcia',
    more: 'Więcej',
  },
  crash: {
    title: 'Nie udało się wyświetlić ekranu',
    body: 'Trwające wywoływanie zachowuje czas i sygnały.',
    retry: 'Spróbuj ponownie',
  },
};

export const errors = {
  saveFailed: 'Nie udało się zapisać. Zwolnij miejsce i spróbuj ponownie.',
  runSaveFailed: 'Nie zapisano wywoływania. Nie zamykaj aplikacji.',
  unreadable_one:
    'Nie udało się odczytać {{count}} zapisanego elementu. Odłożono go, nie usunięto.',
  unreadable_few:
    'Nie udało się odczytać {{count}} zapisanych elementów. Odłożono je, nie usunięto.',
  unreadable_many:
    'Nie udało się odczytać {{count}} zapisanych elementów. Odłożono je, nie usunięto.',
  unreadable_other:
    'Nie udało się odczytać {{count}} zapisanych elementów. Odłożono je, nie usunięto.',
  storageFailed:
    'Nie udało się otworzyć danych. Niczego nie usunięto. Zamknij aplikację i otwórz ją ponownie.',
  newerVersion:
    'Dane zapisała nowsza wersja aplikacji i pozostają nienaruszone. Zaktualizuj aplikację, aby ich użyć.',
};
