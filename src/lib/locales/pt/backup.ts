export const backup = {
  title: 'Backup',
  hint: 'Nada fica na nuvem. O backup é a única outra cópia das suas receitas, notas e fotos.',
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
    lost: 'Falta {{file}} neste aparelho. Exclua a foto dele e exporte de novo.',
    restoreFailed:
      'Não foi possível restaurar o backup. Verifique o espaço livre. Nada foi alterado.',
  },
};
