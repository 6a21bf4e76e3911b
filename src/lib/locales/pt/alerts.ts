export const alerts = {
  titles: {
    agitate: 'Agite · {{step}}',
    drain: 'Prepare-se para escoar · {{step}}',
    change: 'Troque o banho · {{step}}',
  },
  left: 'Faltam {{time}}, fim: {{end}}',
  ends: 'Fim: {{end}}',
  paused: 'Pausado, faltam {{time}}',
  ended: 'Terminou: {{step}}',
  waiting: 'Troque o banho e abra o app para iniciar: {{step}}.',
  openApp: 'Abra o app agora, ou os sinais vão parar.',
  statusChannel: 'Tempo restante',
  test: 'Enviar um alerta de teste',
  testSent:
    'Bloqueie o celular agora. O alerta chega {{seconds}} s após o toque e pode ter outro volume.',
  testTitle: 'Alerta de teste',
  testBody: 'É assim que um sinal soa com o celular bloqueado.',
  readiness: {
    ready: 'Os alertas em segundo plano estão prontos.',
    refused: 'Os alertas ou seus sons estão desligados, então o celular bloqueado não dá sinais.',
    inexact:
      'Os alarmes exatos estão desligados, então os sinais podem atrasar minutos com o celular bloqueado.',
    failed: 'Não foi possível agendar os alertas. Mantenha o app aberto.',
    tabOnly: 'No navegador, os sinais precisam desta aba aberta e à vista.',
  },
  banner: {
    refused: 'Alertas desligados. Abrir configurações',
    inexact: 'Alarmes exatos desligados. Abrir configurações',
    failed: 'Falha nos alertas. Não feche o app.',
    tabOnly: 'Mantenha esta aba aberta.',
  },
};
