export const chemicals = {
  title: '薬品',
  empty: '薬品はまだありません。追加すると、レシピでの利用や調合液の管理ができます。',
  add: '薬品を追加',
  edit: '薬品を編集',
  type: '種類',
  types: {
    developer: '現像液',
    stop: '停止液',
    fixer: '定着液',
    wetting: '水切り剤',
    bleach: '漂白液',
    blix: '漂白定着液',
    stabilizer: '安定液',
    other: 'その他',
  },
  defaultDilution: '標準の希釈',
  deleteBody_other: '調合液{{count}}件も削除されます。レシピと記録には名前が残ります。',
};

export const batches = {
  title: '調合液',
  batch: '調合液',
  empty: '調合液はまだありません。調合したら追加してください。',
  add: '調合液を追加',
  mixedAt: '調合日',
  volume: '液量',
  capacity: '処理可能本数（任意）',
  rollsUsed: '処理済み本数',
  used: '{{used}}本',
  usedOf: '{{used}} / {{capacity}}本',
  exhausted: '疲労',
  warnings: {
    exhaustedDeveloper: 'この調合液は疲労しており、現像不足になるおそれがあります。',
    exhausted: 'この調合液は疲労しており、十分に効かないおそれがあります。',
    overCapacity: 'この本数では処理可能本数を超えます。',
    overused:
      '今回で1リットルあたり{{most}}本を超えます。時間を延ばしても補えないおそれがあります。',
  },
  reuseQuestion: 'この調合液は、ボトルに戻して繰り返し使う{{volume}}の使用液ですか？',
  reused: 'ボトルに戻して再使用',
  reuse: {
    yes: 'はい、再使用',
    no: 'いいえ、毎回新液',
    ask: '必要なときに確認',
  },
  isReused: '再使用のため、1本ごとに時間を延ばします。',
  isFresh: '毎回新液のため、時間は延ばしません。',
  change: '変更',
};

export const journal = {
  title: '現像記録',
  empty: '記録はまだありません。現像を終えるか、ここで追加してください。',
  add: '記録を追加',
  entry: '現像記録',
  date: '日付',
  rating: '評価',
  rated: '評価 {{rating}} / 5',
  search: 'フィルム、現像液、メモを検索',
  noMatch: '「{{query}}」に一致する記録はありません。語句を減らしてみてください。',
  again: 'もう一度',
  asRun: '現像の内容',
};

export const settings = {
  title: '設定',
  units: '単位',
  unitSystems: {
    metric: 'メートル法',
    imperial: 'ヤード・ポンド法',
  },
  temperature: '温度',
  volume: '液量',
  language: '言語',
  languageOffer: 'このアプリは{{language}}でも使えます。',
  outputFormat: '既定の出力形式',
};
