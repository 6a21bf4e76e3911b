export const input = {
  minutes: 'min',
  seconds: 's',
  minutesOf: '{{name}}, minutos',
  secondsOf: '{{name}}, segundos',
  temperature: {
    blank: 'Escribe la temperatura.',
    notANumber: 'Escribe la temperatura como un número, por ejemplo {{example}}.',
    outOfRange: 'La temperatura debe estar entre {{min}} y {{max}}.',
  },
  volume: {
    blank: 'Escribe el volumen.',
    notANumber: 'Escribe el volumen como un número, por ejemplo {{example}}.',
    outOfRange: 'El volumen debe estar entre {{min}} y {{max}}.',
    ambiguous: 'Podrían ser miles o decimales. Quita la coma o el punto.',
  },
  duration: {
    notWhole: 'Usa números enteros: minutos en la primera casilla y segundos en la segunda.',
    secondsTooMany: 'Los segundos llegan hasta 59.',
    outOfRange: 'Un paso dura de 0:01 a 99:59.',
  },
  wholeNumber: 'Escribe un número entero de {{min}} a {{max}}.',
};

export const form = {
  required: 'Escribe un nombre.',
  tooLong: 'Tiene {{length}} caracteres. El límite es {{max}}.',
  number: 'Escribe un número de {{min}} a {{max}}.',
  date: 'Ese día no existe.',
  year: 'Escribe el año con cuatro cifras.',
  parts: {
    day: 'Día',
    month: 'Mes',
    year: 'Año',
  },
  name: 'Nombre',
  notes: 'Notas',
  none: 'Ninguno',
  search: 'Buscar',
  narrow: 'Escribe para ver más.',
  invalid: 'Corrige los campos marcados y guarda.',
  discardTitle: '¿Descartar los cambios?',
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
  deleteTitle: '¿Eliminar «{{name}}»?',
  deleteBody: 'No se puede deshacer.',
};
