export const chemicals = {
  title: 'Químicos',
  empty: 'Aún no hay químicos. Añade uno para usarlo en recetas y llevar la cuenta de sus lotes.',
  add: 'Añadir químico',
  edit: 'Editar químico',
  type: 'Tipo',
  types: {
    developer: 'Revelador',
    stop: 'Baño de paro',
    fixer: 'Fijador',
    wetting: 'Humectante',
    bleach: 'Blanqueador',
    blix: 'Blix',
    stabilizer: 'Estabilizador',
    other: 'Otro',
  },
  defaultDilution: 'Dilución habitual',
  deleteBody_one: 'Se elimina también {{count}} lote. Las recetas y el diario conservan su nombre.',
  deleteBody_many:
    'Se eliminan también {{count}} lotes. Las recetas y el diario conservan su nombre.',
  deleteBody_other:
    'Se eliminan también {{count}} lotes. Las recetas y el diario conservan su nombre.',
};

export const batches = {
  title: 'Lotes',
  batch: 'Lote',
  empty: 'Aún no hay lotes. Añade uno cuando mezcles este químico.',
  add: 'Añadir lote',
  mixedAt: 'Mezclado el',
  volume: 'Volumen',
  capacity: 'Capacidad en carretes (opcional)',
  rollsUsed: 'Carretes procesados',
  used: 'Carretes: {{used}}',
  usedOf: 'Carretes: {{used}} de {{capacity}}',
  exhausted: 'Agotado',
  warnings: {
    exhaustedDeveloper: 'Este lote está agotado y puede revelar poco.',
    exhausted: 'Este lote está agotado y puede que ya no actúe.',
    overCapacity: 'Con estos carretes el lote supera su capacidad.',
    overused: 'Así el lote pasa de {{most}} carretes por litro, y más tiempo puede no compensarlo.',
  },
  reuseQuestion:
    '¿Este lote son {{volume}} de solución de trabajo que devuelves a la botella y reutilizas?',
  reused: 'Se devuelve a la botella y se reutiliza',
  reuse: {
    yes: 'Sí, se reutiliza',
    no: 'No, nuevo cada vez',
    ask: 'Preguntar si hace falta',
  },
  isReused: 'Se reutiliza: cada carrete añade tiempo.',
  isFresh: 'Nuevo cada vez: no se añade tiempo.',
  change: 'Cambiar',
};

export const journal = {
  title: 'Diario',
  empty: 'Aún no hay entradas. Termina un revelado o añade una aquí.',
  add: 'Añadir entrada',
  entry: 'Entrada del diario',
  date: 'Fecha',
  rating: 'Valoración',
  rated: 'Valoración: {{rating}} de 5',
  search: 'Buscar película, revelador o notas',
  noMatch: 'Ninguna entrada coincide con «{{query}}». Prueba con menos palabras.',
  again: 'Repetir',
  asRun: 'Cómo se reveló',
};

export const settings = {
  title: 'Ajustes',
  units: 'Unidades',
  unitSystems: {
    metric: 'Métricas',
    imperial: 'Imperiales',
  },
  temperature: 'Temperatura',
  volume: 'Volumen',
  language: 'Idioma',
  languageOffer: 'Esta app también está en {{language}}.',
  outputFormat: 'Formato de salida predeterminado',
};
