export const common = {
  appName: 'Film Development Assistant',
  back: 'Voltar',
  cancel: 'Cancelar',
  dismiss: 'Fechar',
  done: 'Concluir',
  save: 'Salvar',
  edit: 'Editar',
  delete: 'Excluir',
  undo: 'Desfazer',
  openSettings: 'Abrir configurações',
  tabs: {
    develop: 'Revelar',
    scan: 'Digitalizar',
    photos: 'Fotos',
    more: 'Mais',
  },
  crash: {
    title: 'Não foi possível mostrar a tela',
    body: 'Uma revelação em andamento mantém o tempo e os sinais.',
    retry: 'Tentar de novo',
  },
};

export const errors = {
  saveFailed: 'Não foi possível salvar. Libere espaço e tente de novo.',
  runSaveFailed: 'A revelação não foi salva. Mantenha o app aberto.',
  unreadable_one:
    'Não foi possível ler {{count}} item salvo. Ele foi guardado à parte, não apagado.',
  unreadable_many:
    'Não foi possível ler {{count}} itens salvos. Eles foram guardados à parte, não apagados.',
  unreadable_other:
    'Não foi possível ler {{count}} itens salvos. Eles foram guardados à parte, não apagados.',
  storageFailed:
    'Não foi possível ler seus dados. Nada foi apagado. Se continuar, feche o app e abra de novo.',
  newerVersion:
    'Seus dados foram salvos por uma versão mais nova e estão intactos. Atualize o app para usá-los.',
  unexpected: 'Algo deu errado no app. A causa está nos ajustes, em “Compartilhar diagnóstico”.',
  olderVersion: 'Seus dados estão num formato antigo demais para este app e continuam intactos.',
  rollsNotCounted: 'Ainda não foi possível somar os rolos ao lote. O app continua tentando.',
  noFiles:
    'Este navegador não permite arquivos à página. Use HTTPS ou localhost, fora de uma janela privada.',
};
