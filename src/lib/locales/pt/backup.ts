export const backup = {
  title: 'Backup',
  hint: 'O app não envia nada. Exporte um backup para guardar suas receitas, notas e fotos em outro lugar.',
  export: 'Exportar backup',
  restore: 'Restaurar backup',
  working: 'Processando… {{percent}} %',
  confirmTitle: 'Substituir tudo por este backup?',
  confirmBody: 'O que existe agora é apagado, e as configurações também são substituídas.',
  count: '{{name}}: {{now}} agora, {{then}} no backup',
  recipes: 'Receitas',
  replace: 'Substituir',
  restored: 'O backup foi restaurado.',
  recovered:
    'Alguns dados faltavam ou estavam ilegíveis e foram recuperados da cópia reserva do app. Confira suas últimas alterações.',
  errors: {
    duringRun: 'Não é possível restaurar durante uma revelação. Conclua ou abandone antes.',
    notBackup: 'Esse arquivo não é um backup deste app. Nada foi alterado.',
    cutShort: 'Esse backup está incompleto ou danificado. Nada foi alterado.',
    damaged: 'Nesse backup, {{file}} está danificado. Nada foi alterado.',
    missing: 'Falta {{file}} nesse backup. Nada foi alterado.',
    path: 'Esse backup cita um arquivo fora da pasta de fotos: {{file}}. Nada foi alterado.',
    record: 'Esse backup tem um registro com defeito em {{place}}. Nada foi alterado.',
    newer:
      'Esse backup está no formato {{version}}, de uma versão mais nova. Atualize o app para restaurá-lo.',
    tooLarge: 'Um backup comporta no máximo {{max}} GB.',
    older:
      'Esse backup está no formato {{version}}, antigo demais para este app. Nada foi alterado.',
    encrypted: 'Esse zip está criptografado. Descompacte-o com a senha e compacte de novo sem ela.',
    compression:
      'Esse zip usa uma compressão que o app não lê, como Deflate64. Compacte de novo com Deflate comum.',
    notUtf8:
      'Nesse backup, {{file}} foi salvo como UTF-16 ou UTF-32. Salve-o como UTF-8. Nada foi alterado.',
    dataTooLarge: 'O data.json de um backup comporta no máximo {{max}} MB de registros.',
    tooManyFiles: 'Um backup comporta no máximo {{max}} arquivos de foto.',
    tooMany:
      'Há registros demais para um backup. O limite é {{max}} de cada tipo. Nada foi alterado.',
    browserQuota:
      'O limite deste navegador para a página não comporta o backup junto dos seus registros atuais. Nada foi alterado.',
    incomplete:
      'Exportado, mas esta foto está incompleta porque falta um arquivo no aparelho: {{photo}}. Fotos incompletas: {{number}}.',
  },
};

export const diagnostics = {
  title: 'Diagnóstico',
  hint: 'Um registro curto de erros e horários dos sinais, sem nada que você escreveu. Só sai do aparelho se você compartilhar.',
  share: 'Compartilhar diagnóstico',
};
