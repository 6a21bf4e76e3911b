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
  storageFailed:
    '保存データを読み込めませんでした。何も消去していません。続く場合はアプリを開き直してください。',
  newerVersion:
    'データは新しいバージョンで保存されたもので、変更していません。アプリを更新してください。',
  unexpected: 'アプリでエラーが起きました。原因は設定の「診断情報を共有」で確認できます。',
  olderVersion: 'データの形式が古すぎて、このアプリでは開けません。データはそのままです。',
  rollsNotCounted: '本数をまだ調合液に記録できていません。再試行を続けます。',
  noFiles:
    'このブラウザではファイルを保存できません。プライベートウィンドウ以外で、HTTPS か localhost を使ってください。',
};
