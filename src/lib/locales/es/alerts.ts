export const alerts = {
  left: 'Quedan {{time}}, fin: {{end}}',
  ends: 'Fin: {{end}}',
  paused: 'En pausa, quedan {{time}}',
  ended: 'Terminó: {{step}}',
  waiting: 'Cambia de baño y abre la app para iniciar: {{step}}.',
  openApp: 'Abre la app ahora o dejarán de sonar los avisos.',
  statusChannel: 'Tiempo restante',
  test: 'Probar con el móvil bloqueado',
  testTitle: 'Alerta de prueba',
  testBody: 'Así suena un aviso si la app se ha detenido.',
  readiness: {
    ready: 'Las alertas en segundo plano están listas.',
    refused:
      'Las alertas o sus sonidos están desactivados, así que no hay avisos si la app se detiene.',
    inexact:
      'Las alarmas exactas están desactivadas, así que las alertas pueden llegar minutos tarde.',
    failed: 'No se pudieron programar las alertas. Mantén la app abierta.',
    tabOnly: 'En un navegador, los avisos necesitan esta pestaña abierta y a la vista.',
    awake: 'Con el móvil bloqueado, la app toca sus avisos, incluso en silencio.',
    alertsOnly:
      'Con el móvil bloqueado solo avisan las alertas, y el modo silencio puede callarlas.',
    late: 'La última vez, las alertas de este móvil llegaron tarde. Excluye la app del ahorro de batería o déjala abierta.',
    gap: 'Esta receta tiene más avisos de los que caben en alertas: si la app se detiene, quizá solo cubran {{time}} y tendrás que abrirla.',
  },
  banner: {
    refused: 'Alertas desactivadas. Abrir ajustes',
    inexact: 'Alarmas exactas desactivadas. Abrir ajustes',
    failed: 'Fallo de alertas. No cierres la app.',
    tabOnly: 'Deja esta pestaña abierta.',
    late: 'Alertas tardías. No cierres la app.',
  },
  awake: 'Reproduciendo los avisos',
  tested: {
    ahead:
      'Bloquea el móvil ahora. A los {{app}} s la app toca dos notas ascendentes, y a los {{alert}} s suena una alerta con notas descendentes.',
    played: 'Las notas ascendentes las tocó la app con el móvil bloqueado, al volumen multimedia.',
    notLocked:
      'El móvil no estaba bloqueado cuando la app tocó sus notas ascendentes. Prueba otra vez.',
    silent:
      'La app no pudo tocar sus notas ascendentes, así que con el móvil bloqueado dependerá de las alertas.',
    alert:
      'Las notas descendentes son la alerta. Si no las oyes, revisa el timbre y el volumen de alarma.',
  },
};
