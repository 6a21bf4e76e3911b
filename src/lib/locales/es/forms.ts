export const input = {
  minutes: 'min',
  seconds: 's',
  minutesOf: '{{name}}, minutos',
  secondsOf: '{{name}}, segundos',
  temperature: {
    blank: 'Escribe la temperatura.',
    notANumber: 'Escribe la temperatura como un número, por ejemplo {{example}}.',
    outOfRange: 'La temperatura debe estar entre {{min}} y {{max}}.',
    unlikely:
      'Ninguna película se revela a {{temperature}}. Si es lo que quieres, escribe también la unidad.',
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
    tooLong:
      'Un paso dura hasta 99:59. Para más, añade un paso a la receta y marca «Sigue en el mismo baño».',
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
  future: 'Ese día aún no ha llegado.',
  oneNumberEach:
    'Cada casilla lleva un número: partes de concentrado y partes de agua. Para 1+50, escribe 1 y 50.',
  secondConcentrate: 'Segundo concentrado',
};
