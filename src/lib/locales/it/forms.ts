export const input = {
  minutes: 'min',
  seconds: 's',
  minutesOf: '{{name}}, minuti',
  secondsOf: '{{name}}, secondi',
  temperature: {
    blank: 'Inserisci la temperatura.',
    notANumber: 'Inserisci la temperatura come numero, ad esempio {{example}}.',
    outOfRange: 'La temperatura deve essere tra {{min}} e {{max}}.',
    unlikely: 'Nessuna pellicola si sviluppa a {{temperature}}. Se è voluto, scrivi anche l’unità.',
  },
  volume: {
    blank: 'Inserisci il volume.',
    notANumber: 'Inserisci il volume come numero, ad esempio {{example}}.',
    outOfRange: 'Il volume deve essere tra {{min}} e {{max}}.',
    ambiguous: 'Potrebbero essere migliaia o decimali. Togli la virgola o il punto.',
  },
  duration: {
    notWhole: 'Usa numeri interi: i minuti nella prima casella, i secondi nella seconda.',
    secondsTooMany: 'I secondi arrivano a 59.',
    outOfRange: 'Una fase dura da 0:01 a 99:59.',
    tooLong:
      'Una fase dura fino a 99:59. Per andare oltre, aggiungi alla ricetta una fase con «Resta nello stesso bagno».',
  },
  wholeNumber: 'Inserisci un numero intero da {{min}} a {{max}}.',
};

export const form = {
  required: 'Inserisci un nome.',
  tooLong: 'Sono {{length}} caratteri. Il limite è {{max}}.',
  number: 'Inserisci un numero da {{min}} a {{max}}.',
  date: 'Questo giorno non esiste.',
  year: 'Inserisci l’anno con quattro cifre.',
  parts: {
    day: 'Giorno',
    month: 'Mese',
    year: 'Anno',
  },
  name: 'Nome',
  notes: 'Note',
  none: 'Nessuno',
  search: 'Cerca',
  narrow: 'Scrivi per vederne altri.',
  invalid: 'Correggi i campi segnalati, poi salva.',
  discardTitle: 'Scartare le modifiche?',
  discard: 'Scarta',
  keepEditing: 'Continua a modificare',
  deleteTitle: 'Eliminare «{{name}}»?',
  deleteBody: 'Non si può annullare.',
  future: 'Quel giorno deve ancora arrivare.',
  oneNumberEach:
    'Un solo numero per casella: parti di concentrato, poi parti d’acqua. Per 1+50, scrivi 1 e 50.',
  secondConcentrate: 'Secondo concentrato',
};
