export const alerts = {
  titles: {
    agitate: 'Agita · {{step}}',
    drain: 'Prepárate a vaciar · {{step}}',
    change: 'Cambia de baño · {{step}}',
  },
  left: 'Quedan {{time}}, fin: {{end}}',
  ends: 'Fin: {{end}}',
  paused: 'En pausa, quedan {{time}}',
  ended: 'Terminó: {{step}}',
  waiting: 'Cambia de baño y abre la app para iniciar: {{step}}.',
  openApp: 'Abre la app ahora o dejarán de sonar los avisos.',
  statusChannel: 'Tiempo restante',
  test: 'Enviar una alerta de prueba',
  testSent:
    'Bloquea el teléfono ahora. La alerta llega {{seconds}} s después del toque y puede tener otro volumen.',
  testTitle: 'Alerta de prueba',
  testBody: 'Así suena un aviso con el teléfono bloqueado.',
  readiness: {
    ready: 'Las alertas en segundo plano están listas.',
    refused:
      'Las alertas o sus sonidos están desactivados, así que el teléfono bloqueado no avisa.',
    inexact:
      'Las alarmas exactas están desactivadas, así que los avisos pueden retrasarse minutos con el teléfono bloqueado.',
    failed: 'No se pudieron programar las alertas. Mantén la app abierta.',
    tabOnly: 'En un navegador, los avisos necesitan esta pestaña abierta y a la vista.',
  },
  banner: {
    refused: 'Alertas desactivadas. Abrir ajustes',
    inexact: 'Alarmas exactas desactivadas. Abrir ajustes',
    failed: 'Fallo de alertas. No cierres la app.',
    tabOnly: 'Deja esta pestaña abierta.',
  },
};
