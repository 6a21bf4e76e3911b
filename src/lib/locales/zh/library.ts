export const chemicals = {
  title: '药品',
  empty: '还没有药品。添加后可用于配方，并记录各批次。',
  add: '添加药品',
  edit: '编辑药品',
  type: '类型',
  types: {
    developer: '显影液',
    stop: '停显液',
    fixer: '定影液',
    wetting: '去水渍液',
    bleach: '漂白液',
    blix: '漂定液',
    stabilizer: '稳定液',
    other: '其他',
  },
  defaultDilution: '默认稀释比例',
  deleteBody_other: '将同时删除 {{count}} 个批次。配方和日志会保留其名称。',
};

export const batches = {
  title: '批次',
  batch: '批次',
  empty: '还没有批次。配好药液后请添加。',
  add: '添加批次',
  mixedAt: '配制日期',
  volume: '容量',
  capacity: '可冲卷数（选填）',
  rollsUsed: '已冲卷数',
  used: '{{used}} 卷',
  usedOf: '{{used}} / {{capacity}} 卷',
  exhausted: '已耗尽',
  warnings: {
    exhaustedDeveloper: '此批次已耗尽，可能显影不足。',
    exhausted: '此批次已耗尽，可能已失效。',
    overCapacity: '这些胶卷会超出此批次的可冲卷数。',
    overused: '本次冲洗后将超过每升 {{most}} 卷，延长时间也未必能弥补。',
  },
  reuseQuestion: '此批次是倒回瓶中反复使用的 {{volume}} 工作液吗？',
  reused: '倒回并重复使用',
  reuse: {
    yes: '是，重复使用',
    no: '否，每次用新液',
    ask: '需要时询问',
  },
  isReused: '重复使用，每冲一卷都会延长时间。',
  isFresh: '每次用新液，不延长时间。',
  change: '更改',
};

export const journal = {
  title: '日志',
  empty: '还没有记录。完成一次冲洗，或在此添加。',
  add: '添加记录',
  entry: '日志记录',
  date: '日期',
  rating: '评分',
  rated: '评分 {{rating}} / 5',
  search: '搜索胶片、显影液或备注',
  noMatch: '没有与“{{query}}”匹配的记录。请减少关键词。',
  again: '再冲一次',
  asRun: '冲洗详情',
};

export const settings = {
  title: '设置',
  units: '单位',
  unitSystems: {
    metric: '公制',
    imperial: '英制',
  },
  temperature: '温度',
  volume: '容量',
  language: '语言',
  languageOffer: '本应用也提供{{language}}。',
  outputFormat: '默认输出格式',
};
