export const common = {
  appName: 'Film Development Assistant',
  back: '戻る',
  cancel: 'キャンセル',
  dismiss: '閉じる',
  done: '完了',
  save: '保存',
  edit: '編集',
  delete: '削除',
  undo: '元に戻す',
  openSettings: '設定を開く',
  tabs: {
    develop: '現像',
    scan: 'スキャン',
    photos: '写真',
    more: 'その他',
  },
  crash: {
    title: '画面を表示できませんでした',
    body: '進行中の現像の時間と合図はそのまま続きます。',
    retry: '再試行',
  },
};

export const errors = {
  saveFailed: '保存できませんでした。空き容量を増やして再試行してください。',
  runSaveFailed: '現像を保存できません。アプリを閉じないでください。',
  unreadable_other: '保存済みの{{count}}件を読み込めませんでした。消去せずに退避してあります。',
  storageFailed: '保存データを開けませんでした。何も消去していません。アプリを開き直してください。',
  newerVersion:
    'データは新しいバージョンで保存されたもので、変更していません。アプリを更新してください。',
};
