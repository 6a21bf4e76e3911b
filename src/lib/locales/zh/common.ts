export const common = {
  appName: 'Film Development Assistant',
  back: '返回',
  cancel: '取消',
  dismiss: '关闭',
  done: '完成',
  save: '保存',
  edit: '编辑',
  delete: '删除',
  undo: '撤销',
  openSettings: '打开设置',
  tabs: {
    develop: '冲洗',
    scan: '扫描',
    photos: '照片',
    more: '更多',
  },
  crash: {
    title: '无法显示此页面',
    body: '进行中的冲洗会继续计时和提示。',
    retry: '重试',
  },
};

export const errors = {
  saveFailed: '无法保存。请释放存储空间后重试。',
  runSaveFailed: '无法保存本次冲洗。请保持应用打开。',
  unreadable_other: '有 {{count}} 项已保存的内容无法读取，已另行保留，未被删除。',
  storageFailed: '无法读取已保存的数据。未删除任何内容。如持续如此，请重新打开应用。',
  newerVersion: '数据由更新版本的应用保存，未作改动。请更新应用后使用。',
  unexpected: '应用出错了。原因见设置中的“分享诊断信息”。',
  olderVersion: '数据格式过旧，本应用无法打开。数据未被改动。',
  rollsNotCounted: '卷数尚未记入批次。应用会继续尝试。',
  noFiles: '此浏览器不允许本页保存文件。请在非无痕窗口中使用 HTTPS 或 localhost。',
};
