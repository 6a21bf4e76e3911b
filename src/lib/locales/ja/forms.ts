export const input = {
  minutes: '分',
  seconds: '秒',
  minutesOf: '{{name}}、分',
  secondsOf: '{{name}}、秒',
  temperature: {
    blank: '温度を入力してください。',
    notANumber: '温度は{{example}}のように数字で入力してください。',
    outOfRange: '温度は{{min}}から{{max}}の範囲で入力してください。',
    unlikely: '{{temperature}}で現像するフィルムはありません。正しい場合は単位も入力してください。',
  },
  volume: {
    blank: '液量を入力してください。',
    notANumber: '液量は{{example}}のように数字で入力してください。',
    outOfRange: '液量は{{min}}から{{max}}の範囲で入力してください。',
    ambiguous: '桁区切りか小数点か判別できません。カンマや点を省いてください。',
  },
  duration: {
    notWhole: '整数で、左の欄に分、右の欄に秒を入力してください。',
    secondsTooMany: '秒は59までです。',
    outOfRange: '工程の時間は0:01から99:59までです。',
    tooLong:
      '1工程は99:59までです。より長くするには、レシピに工程を追加して「同じ液のまま」をオンにします。',
  },
  wholeNumber: '{{min}}から{{max}}までの整数を入力してください。',
};

export const form = {
  required: '名前を入力してください。',
  tooLong: '{{length}}文字あります。上限は{{max}}文字です。',
  number: '{{min}}から{{max}}までの数を入力してください。',
  date: '存在しない日付です。',
  year: '年は西暦4桁で入力してください。',
  parts: {
    day: '日',
    month: '月',
    year: '年',
  },
  name: '名前',
  notes: 'メモ',
  none: 'なし',
  search: '検索',
  narrow: '入力するとほかの候補が出ます。',
  invalid: '印の付いた欄を直してから保存してください。',
  discardTitle: '変更を破棄しますか？',
  discard: '破棄',
  keepEditing: '編集を続ける',
  deleteTitle: '「{{name}}」を削除しますか？',
  deleteBody: 'この操作は元に戻せません。',
  future: '未来の日付です。',
  oneNumberEach: '各欄には数字を1つだけ、濃縮液、水の順に入力します。1+50なら1と50です。',
  secondConcentrate: '2つ目の濃縮液',
};
