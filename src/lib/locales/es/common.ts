export const common = {
  appName: 'Film Development Assistant',
  back: 'Atrás',
  cancel: 'Cancelar',
  dismiss: 'Cerrar',
  done: 'Listo',
  save: 'Guardar',
  edit: 'Editar',
  delete: 'Eliminar',
  undo: 'Deshacer',
  openSettings: 'Abrir ajustes',
  tabs: {
    develop: 'Revelar',
    scan: 'Escanear',
    photos: 'Fotos',
    more: 'Más',
  },
  crash: {
    title: 'No se pudo mostrar la pantalla',
    body: 'Un revelado en curso mantiene su tiempo y sus avisos.',
    retry: 'Reintentar',
  },
};

export const errors = {
  saveFailed: 'No se pudo guardar. Libera espacio y vuelve a intentarlo.',
  runSaveFailed: 'No se guardó el revelado. Mantén la app abierta.',
  unreadable_one: 'No se pudo leer {{count}} elemento guardado. Se ha apartado, no borrado.',
  unreadable_many:
    'No se pudieron leer {{count}} elementos guardados. Se han apartado, no borrado.',
  unreadable_other:
    'No se pudieron leer {{count}} elementos guardados. Se han apartado, no borrado.',
  storageFailed:
    'No se pudieron leer tus datos. No se ha borrado nada. Si continúa, cierra la app y vuelve a abrirla.',
  newerVersion:
    'Tus datos se guardaron con una versión más reciente y siguen intactos. Actualiza la app para usarlos.',
  unexpected: 'Algo ha fallado en la app. La causa está en Ajustes, en «Compartir diagnóstico».',
  olderVersion: 'Tus datos tienen un formato demasiado antiguo para esta app y siguen intactos.',
  rollsNotCounted: 'Aún no se han podido sumar los carretes al lote. La app sigue intentándolo.',
  noFiles:
    'Este navegador no permite archivos a la página. Usa HTTPS o localhost, fuera de una ventana privada.',
};
