export const input = {
  minutes: '分',
  seconds: '秒',
  minutesOf: '{{name}}，分钟',
  secondsOf: '{{name}}，秒',
  temperature: {
    blank: '请输入温度。',
    notANumber: '请用数字输入温度，例如 {{example}}。',
    outOfRange: '温度须在 {{min}} 至 {{max}} 之间。',
  },
  volume: {
    blank: '请输入容量。',
    notANumber: '请用数字输入容量，例如 {{example}}。',
    outOfRange: '容量须在 {{min}} 至 {{max}} 之间。',
    ambiguous: '无法判断是千位分隔还是小数。请去掉逗号或点。',
  },
  duration: {
    notWhole: '请用整数：第一格填分钟，第二格填秒。',
    secondsTooMany: '秒数最大为 59。',
    outOfRange: '每个步骤的时长为 0:01 至 99:59。',
  },
  wholeNumber: '请输入 {{min}} 至 {{max}} 的整数。',
};

export const form = {
  required: '请输入名称。',
  tooLong: '共 {{length}} 个字符，上限为 {{max}}。',
  number: '请输入 {{min}} 至 {{max}} 的数字。',
  date: '没有这一天。',
  year: '请输入四位数的年份。',
  parts: {
    day: '日',
    month: '月',
    year: '年',
  },
  name: '名称',
  notes: '备注',
  none: '无',
  search: '搜索',
  narrow: '输入文字以查看更多。',
  invalid: '请更正标出的字段后再保存。',
  discardTitle: '放弃更改？',
  discard: '放弃',
  keepEditing: '继续编辑',
  deleteTitle: '删除“{{name}}”？',
  deleteBody: '此操作无法撤销。',
};
