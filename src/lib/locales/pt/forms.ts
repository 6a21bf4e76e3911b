export const input = {
  minutes: 'min',
  seconds: 's',
  minutesOf: '{{name}}, minutos',
  secondsOf: '{{name}}, segundos',
  temperature: {
    blank: 'Digite a temperatura.',
    notANumber: 'Digite a temperatura como número, por exemplo {{example}}.',
    outOfRange: 'A temperatura deve ficar entre {{min}} e {{max}}.',
  },
  volume: {
    blank: 'Digite o volume.',
    notANumber: 'Digite o volume como número, por exemplo {{example}}.',
    outOfRange: 'O volume deve ficar entre {{min}} e {{max}}.',
    ambiguous: 'Podem ser milhares ou decimais. Tire a vírgula ou o ponto.',
  },
  duration: {
    notWhole: 'Use números inteiros: minutos no primeiro campo e segundos no segundo.',
    secondsTooMany: 'Os segundos vão até 59.',
    outOfRange: 'Uma etapa dura de 0:01 a 99:59.',
  },
  wholeNumber: 'Digite um número inteiro de {{min}} a {{max}}.',
};

export const form = {
  required: 'Digite um nome.',
  tooLong: 'São {{length}} caracteres. O limite é {{max}}.',
  number: 'Digite um número de {{min}} a {{max}}.',
  date: 'Esse dia não existe.',
  year: 'Digite o ano com quatro dígitos.',
  parts: {
    day: 'Dia',
    month: 'Mês',
    year: 'Ano',
  },
  name: 'Nome',
  notes: 'Notas',
  none: 'Nenhum',
  search: 'Buscar',
  narrow: 'Digite para ver mais.',
  invalid: 'Corrija os campos marcados e salve.',
  discardTitle: 'Descartar as alterações?',
  discard: 'Descartar',
  keepEditing: 'Continuar editando',
  deleteTitle: 'Excluir “{{name}}”?',
  deleteBody: 'Não é possível desfazer.',
};
