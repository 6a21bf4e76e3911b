export const alerts = {
  left: 'Faltam {{time}}, fim: {{end}}',
  ends: 'Fim: {{end}}',
  paused: 'Pausado, faltam {{time}}',
  ended: 'Terminou: {{step}}',
  waiting: 'Troque o banho e abra o app para iniciar: {{step}}.',
  openApp: 'Abra o app agora, ou os sinais vão parar.',
  statusChannel: 'Tempo restante',
  test: 'Testar com o celular bloqueado',
  testTitle: 'Alerta de teste',
  testBody: 'É assim que um sinal toca se o app foi interrompido.',
  readiness: {
    ready: 'Os alertas em segundo plano estão prontos.',
    refused: 'Os alertas ou seus sons estão desligados, então não há sinais se o app parar.',
    inexact: 'Os alarmes exatos estão desligados, então os alertas podem atrasar minutos.',
    failed: 'Não foi possível agendar os alertas. Mantenha o app aberto.',
    tabOnly: 'No navegador, os sinais precisam desta aba aberta e à vista.',
    awake: 'Bloqueado, o próprio app toca os sinais, mesmo no silencioso.',
    alertsOnly: 'Bloqueado, só os alertas dão os sinais, e o modo silencioso pode calá-los.',
    late: 'Da última vez, os alertas deste celular atrasaram. Tire o app da economia de bateria ou mantenha-o aberto.',
    gap: 'Esta receita tem mais sinais do que cabem nos alertas: se o app parar, eles podem cobrir só {{time}}, e você terá de abri-lo.',
  },
  banner: {
    refused: 'Alertas desligados. Abrir configurações',
    inexact: 'Alarmes exatos desligados. Abrir configurações',
    failed: 'Falha nos alertas. Não feche o app.',
    tabOnly: 'Mantenha esta aba aberta.',
    late: 'Alertas atrasados. Não feche o app.',
  },
  awake: 'Tocando os sinais do timer',
  tested: {
    ahead:
      'Bloqueie o celular agora. Após {{app}} s o app toca duas notas ascendentes, e após {{alert}} s um alerta toca notas descendentes.',
    played:
      'As notas ascendentes foram do próprio app, com o celular bloqueado, no volume de mídia.',
    notLocked:
      'O celular não estava bloqueado quando o app tocou as notas ascendentes. Teste de novo.',
    silent:
      'O app não conseguiu tocar as notas ascendentes, então, bloqueado, tudo depende dos alertas.',
    alert:
      'As notas descendentes são o alerta. Se não as ouvir, confira o toque e o volume do alarme.',
  },
};
