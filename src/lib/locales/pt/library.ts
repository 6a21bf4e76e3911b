export const chemicals = {
  title: 'Químicos',
  empty: 'Ainda não há químicos. Adicione um para usar em receitas e controlar seus lotes.',
  add: 'Adicionar químico',
  edit: 'Editar químico',
  type: 'Tipo',
  types: {
    developer: 'Revelador',
    stop: 'Interruptor',
    fixer: 'Fixador',
    wetting: 'Umectante',
    bleach: 'Branqueador',
    blix: 'Blix',
    stabilizer: 'Estabilizador',
    other: 'Outro',
  },
  defaultDilution: 'Diluição padrão',
  deleteBody_one: '{{count}} lote também será excluído. As receitas e o diário mantêm o nome.',
  deleteBody_many: '{{count}} lotes também serão excluídos. As receitas e o diário mantêm o nome.',
  deleteBody_other: '{{count}} lotes também serão excluídos. As receitas e o diário mantêm o nome.',
};

export const batches = {
  title: 'Lotes',
  batch: 'Lote',
  empty: 'Ainda não há lotes. Adicione um quando preparar este químico.',
  add: 'Adicionar lote',
  mixedAt: 'Preparado em',
  volume: 'Volume',
  capacity: 'Capacidade em rolos (opcional)',
  rollsUsed: 'Rolos processados',
  used: 'Rolos: {{used}}',
  usedOf: 'Rolos: {{used}} de {{capacity}}',
  exhausted: 'Esgotado',
  warnings: {
    exhaustedDeveloper: 'Este lote está esgotado e pode revelar pouco.',
    exhausted: 'Este lote está esgotado e pode não agir mais.',
    overCapacity: 'Com estes rolos, o lote passa da capacidade.',
    overused: 'Assim o lote passa de {{most}} rolos por litro, e mais tempo pode não compensar.',
  },
  reuseQuestion:
    'Este lote são {{volume}} de solução de trabalho que você devolve ao frasco e reutiliza?',
  reused: 'Devolvido ao frasco e reutilizado',
  reuse: {
    yes: 'Sim, reutilizado',
    no: 'Não, novo a cada vez',
    ask: 'Perguntar se preciso',
  },
  isReused: 'Reutilizado: cada rolo aumenta o tempo.',
  isFresh: 'Novo a cada vez: o tempo não muda.',
  change: 'Alterar',
};

export const journal = {
  title: 'Diário',
  empty: 'Ainda não há registros. Conclua uma revelação ou adicione um aqui.',
  add: 'Adicionar registro',
  entry: 'Registro do diário',
  date: 'Data',
  rating: 'Avaliação',
  rated: 'Nota {{rating}} de 5',
  search: 'Buscar filme, revelador ou notas',
  noMatch: 'Nenhum registro para “{{query}}”. Tente menos palavras.',
  again: 'Repetir',
  asRun: 'Como foi revelado',
};

export const settings = {
  title: 'Configurações',
  units: 'Unidades',
  unitSystems: {
    metric: 'Métricas',
    imperial: 'Imperiais',
  },
  temperature: 'Temperatura',
  volume: 'Volume',
  language: 'Idioma',
  languageOffer: 'Este app também está em {{language}}.',
  outputFormat: 'Formato de saída padrão',
};
