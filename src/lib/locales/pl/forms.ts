export const input = {
  minutes: 'min',
  seconds: 's',
  minutesOf: '{{name}}, minuty',
  secondsOf: '{{name}}, sekundy',
  temperature: {
    blank: 'Wpisz temperaturę.',
    notANumber: 'Wpisz temperaturę jako liczbę, np. {{example}}.',
    outOfRange: 'Temperatura musi wynosić od {{min}} do {{max}}.',
    unlikely:
      'Żadnego filmu nie wywołuje się w {{temperature}}. Jeśli tak ma być, wpisz też jednostkę.',
  },
  volume: {
    blank: 'Wpisz objętość.',
    notANumber: 'Wpisz objętość jako liczbę, np. {{example}}.',
    outOfRange: 'Objętość musi wynosić od {{min}} do {{max}}.',
    ambiguous: 'To mogą być tysiące albo ułamek. Pomiń przecinek lub kropkę.',
  },
  duration: {
    notWhole: 'Użyj liczb całkowitych: minuty w pierwszym polu, sekundy w drugim.',
    secondsTooMany: 'Sekund może być najwyżej 59.',
    outOfRange: 'Etap trwa od 0:01 do 99:59.',
    tooLong:
      'Etap trwa do 99:59. Aby wydłużyć, dodaj w recepturze etap i zaznacz „Zostaje w tej samej kąpieli”.',
  },
  wholeNumber: 'Wpisz liczbę całkowitą od {{min}} do {{max}}.',
};

export const form = {
  required: 'Wpisz nazwę.',
  tooLong: 'Liczba znaków: {{length}}. Limit to {{max}}.',
  number: 'Wpisz liczbę od {{min}} do {{max}}.',
  date: 'Nie ma takiego dnia.',
  year: 'Wpisz rok czterema cyframi.',
  parts: {
    day: 'Dzień',
    month: 'Miesiąc',
    year: 'Rok',
  },
  name: 'Nazwa',
  notes: 'Notatki',
  none: 'Brak',
  search: 'Szukaj',
  narrow: 'Pisz, aby zobaczyć więcej.',
  invalid: 'Popraw zaznaczone pola i zapisz.',
  discardTitle: 'Odrzucić zmiany?',
  discard: 'Odrzuć',
  keepEditing: 'Edytuj dalej',
  deleteTitle: 'Usunąć „{{name}}”?',
  deleteBody: 'Tego nie można cofnąć.',
  future: 'Ten dzień jeszcze nie nadszedł.',
  oneNumberEach:
    'W każdym polu jedna liczba: części koncentratu, potem części wody. Dla 1+50 wpisz 1 i 50.',
  secondConcentrate: 'Drugi koncentrat',
};
