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
    'Nie udało się odczytać danych. Niczego nie usunięto. Jeśli to nie minie, uruchom aplikację ponownie.',
  newerVersion:
    'Dane zapisała nowsza wersja aplikacji i pozostają nienaruszone. Zaktualizuj aplikację, aby ich użyć.',
  unexpected:
    'W aplikacji wystąpił błąd. Przyczynę podaje „Udostępnij diagnostykę” w ustawieniach.',
  olderVersion: 'Dane mają format zbyt stary dla tej aplikacji i pozostają nienaruszone.',
  rollsNotCounted: 'Filmów nie udało się jeszcze doliczyć do partii. Aplikacja próbuje dalej.',
  noFiles:
    'Ta przeglądarka nie pozwala stronie na pliki. Użyj HTTPS lub localhost, poza oknem prywatnym.',
};
