export const backup = {
  title: 'Kopia zapasowa',
  hint: 'Aplikacja niczego nie wysyła. Wyeksportuj kopię, aby przechować receptury, notatki i zdjęcia gdzie indziej.',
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
    older: 'Ta kopia ma format {{version}}, zbyt stary dla tej aplikacji. Niczego nie zmieniono.',
    encrypted: 'Ten plik zip jest zaszyfrowany. Rozpakuj go z hasłem i spakuj ponownie bez hasła.',
    compression:
      'Ten plik zip używa kompresji, której aplikacja nie czyta, np. Deflate64. Spakuj go ponownie zwykłą metodą Deflate.',
    notUtf8:
      'W tej kopii plik {{file}} zapisano jako UTF-16 lub UTF-32. Zapisz go jako UTF-8. Niczego nie zmieniono.',
    dataTooLarge: 'Plik data.json kopii mieści najwyżej {{max}} MB wpisów.',
    tooManyFiles: 'Limit plików zdjęć w kopii to {{max}}.',
    tooMany:
      'Za dużo wpisów jak na kopię. Limit to {{max}} każdego rodzaju. Niczego nie zmieniono.',
    browserQuota:
      'Limit tej przeglądarki dla strony nie pomieści kopii obok obecnych wpisów. Niczego nie zmieniono.',
    incomplete:
      'Wyeksportowano, ale to zdjęcie jest niepełne, bo na urządzeniu brakuje pliku: {{photo}}. Niepełne zdjęcia: {{number}}.',
  },
};

export const diagnostics = {
  title: 'Diagnostyka',
  hint: 'Krótki zapis błędów i czasów sygnałów, bez twoich tekstów. Opuszcza urządzenie tylko wtedy, gdy go udostępnisz.',
  share: 'Udostępnij diagnostykę',
};
