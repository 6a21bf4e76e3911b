export const input = {
  minutes: 'min',
  seconds: 's',
  minutesOf: '{{name}}, Minuten',
  secondsOf: '{{name}}, Sekunden',
  temperature: {
    blank: 'Gib die Temperatur ein.',
    notANumber: 'Gib die Temperatur als Zahl ein, etwa {{example}}.',
    outOfRange: 'Die Temperatur muss zwischen {{min}} und {{max}} liegen.',
    unlikely:
      'Bei {{temperature}} wird kein Film entwickelt. Wenn es so gemeint ist, tippe die Einheit dazu.',
  },
  volume: {
    blank: 'Gib das Volumen ein.',
    notANumber: 'Gib das Volumen als Zahl ein, etwa {{example}}.',
    outOfRange: 'Das Volumen muss zwischen {{min}} und {{max}} liegen.',
    ambiguous: 'Das können Tausender oder Nachkommastellen sein. Lass Komma oder Punkt weg.',
  },
  duration: {
    notWhole: 'Nur ganze Zahlen: Minuten ins erste Feld, Sekunden ins zweite.',
    secondsTooMany: 'Sekunden gehen bis 59.',
    outOfRange: 'Ein Schritt dauert 0:01 bis 99:59.',
    tooLong:
      'Ein Schritt dauert bis zu 99:59. Füge für mehr im Rezept einen Schritt mit „Bleibt im selben Bad“ an.',
  },
  wholeNumber: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
};

export const form = {
  required: 'Gib einen Namen ein.',
  tooLong: 'Das sind {{length}} Zeichen. Erlaubt sind {{max}}.',
  number: 'Gib eine Zahl von {{min}} bis {{max}} ein.',
  date: 'Diesen Tag gibt es nicht.',
  year: 'Gib das Jahr vierstellig ein.',
  parts: {
    day: 'Tag',
    month: 'Monat',
    year: 'Jahr',
  },
  name: 'Name',
  notes: 'Notizen',
  none: 'Keine Angabe',
  search: 'Suchen',
  narrow: 'Tippe, um weitere zu finden.',
  invalid: 'Korrigiere die markierten Felder und speichere dann.',
  discardTitle: 'Änderungen verwerfen?',
  discard: 'Verwerfen',
  keepEditing: 'Weiter bearbeiten',
  deleteTitle: '„{{name}}“ löschen?',
  deleteBody: 'Das lässt sich nicht rückgängig machen.',
  future: 'Dieser Tag liegt in der Zukunft.',
  oneNumberEach:
    'In jedes Feld gehört eine Zahl: Teile Konzentrat, dann Teile Wasser. Tippe für 1+50 also 1 und 50.',
  secondConcentrate: 'Zweites Konzentrat',
};
