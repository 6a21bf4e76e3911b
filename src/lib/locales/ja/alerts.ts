export const alerts = {
  titles: {
    agitate: '攪拌 · {{step}}',
    drain: '排出の準備 · {{step}}',
    change: '液を交換 · {{step}}',
  },
  left: '残り{{time}}、{{end}}に終了',
  ends: '{{end}}に終了',
  paused: '一時停止中、残り{{time}}',
  ended: '{{step}}が終了',
  waiting: '液を交換し、アプリを開いて{{step}}を開始してください。',
  openApp: '今すぐアプリを開かないと、合図が止まります。',
  statusChannel: '残り時間',
  test: 'テスト通知を送る',
  testSent:
    '今すぐロックしてください。タップの{{seconds}}秒後に通知が届きます。音量が異なる場合があります。',
  testTitle: 'テスト通知',
  testBody: 'ロック中の合図はこのように鳴ります。',
  readiness: {
    ready: 'バックグラウンド通知は有効です。',
    refused: '通知かその音がオフのため、ロック中は合図が鳴りません。',
    inexact: '正確なアラームがオフのため、ロック中の合図が数分遅れることがあります。',
    failed: '通知を設定できませんでした。アプリを開いたままにしてください。',
    tabOnly: 'ブラウザでは、このタブを手前に開いている間だけ合図が鳴ります。',
  },
  banner: {
    refused: '通知がオフです。設定を開く',
    inexact: '正確なアラームがオフです。設定を開く',
    failed: '通知に失敗。アプリを閉じないでください。',
    tabOnly: 'このタブを開いたままに。',
  },
};
