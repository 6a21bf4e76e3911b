export const input = {
  minutes: 'min',
  seconds: 's',
  minutesOf: '{{name}}, minutes',
  secondsOf: '{{name}}, secondes',
  temperature: {
    blank: 'Saisissez la température.',
    notANumber: 'Saisissez la température en chiffres, par exemple {{example}}.',
    outOfRange: 'La température doit être comprise entre {{min}} et {{max}}.',
    unlikely:
      'Aucun film ne se développe à {{temperature}}. Si c’est voulu, saisissez aussi l’unité.',
  },
  volume: {
    blank: 'Saisissez le volume.',
    notANumber: 'Saisissez le volume en chiffres, par exemple {{example}}.',
    outOfRange: 'Le volume doit être compris entre {{min}} et {{max}}.',
    ambiguous: 'Milliers ou décimales ? Retirez la virgule ou le point.',
  },
  duration: {
    notWhole:
      'Utilisez des entiers : les minutes dans la première case, les secondes dans la seconde.',
    secondsTooMany: 'Les secondes vont jusqu’à 59.',
    outOfRange: 'Une étape dure de 0:01 à 99:59.',
    tooLong:
      'Une étape dure au plus 99:59. Au-delà, ajoutez à la recette une étape marquée « Reste dans le même bain ».',
  },
  wholeNumber: 'Saisissez un entier de {{min}} à {{max}}.',
};

export const form = {
  required: 'Saisissez un nom.',
  tooLong: 'Il y a {{length}} caractères. La limite est de {{max}}.',
  number: 'Saisissez un nombre de {{min}} à {{max}}.',
  date: 'Ce jour n’existe pas.',
  year: 'Saisissez l’année sur quatre chiffres.',
  parts: {
    day: 'Jour',
    month: 'Mois',
    year: 'Année',
  },
  name: 'Nom',
  notes: 'Notes',
  none: 'Aucun',
  search: 'Rechercher',
  narrow: 'Saisissez du texte pour en voir plus.',
  invalid: 'Corrigez les champs signalés, puis enregistrez.',
  discardTitle: 'Abandonner les modifications ?',
  discard: 'Abandonner',
  keepEditing: 'Continuer à modifier',
  deleteTitle: 'Supprimer « {{name}} » ?',
  deleteBody: 'Cette action est définitive.',
  future: 'Ce jour est encore à venir.',
  oneNumberEach:
    'Un seul nombre par case : parts de concentré, puis parts d’eau. Pour 1+50, saisissez 1 et 50.',
  secondConcentrate: 'Second concentré',
};
