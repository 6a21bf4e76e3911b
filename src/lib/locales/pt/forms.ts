export const input = {
  minutes: 'min',
  seconds: 's',
  minutesOf: '{{name}}, minutos',
  secondsOf: '{{name}}, segundos',
  temperature: {
    blank: 'Digite a temperatura.',
    notANumber: 'Digite a temperatura como número, por exemplo {{example}}.',
    outOfRange: 'A temperatura deve ficar entre {{min}} e {{max}}.',
    unlikely:
      'Nenhum filme é revelado a {{temperature}}. Se for isso mesmo, digite também a unidade.',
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
    tooLong:
      'Uma etapa dura até 99:59. Para mais, adicione uma etapa à receita e marque “Fica no mesmo banho”.',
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
  future: 'Esse dia ainda não chegou.',
  oneNumberEach:
    'Cada campo leva um número: partes de concentrado e partes de água. Para 1+50, digite 1 e 50.',
  secondConcentrate: 'Segundo concentrado',
};
