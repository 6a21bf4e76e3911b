export const backup = {
  title: 'Copia de seguridad',
  hint: 'La app no envía nada. Exporta una copia para guardar tus recetas, notas y fotos en otro sitio.',
  export: 'Exportar copia',
  restore: 'Restaurar una copia',
  working: 'Procesando… {{percent}} %',
  confirmTitle: '¿Sustituir todo por esta copia?',
  confirmBody: 'Se borra lo que hay ahora y también se sustituyen los ajustes.',
  count: '{{name}}: {{now}} ahora, {{then}} en la copia',
  recipes: 'Recetas',
  replace: 'Sustituir',
  restored: 'Se ha restaurado la copia.',
  recovered:
    'Faltaban datos o no se podían leer, y se han recuperado de la copia de reserva de la app. Revisa tus últimos cambios.',
  errors: {
    duringRun: 'No se puede restaurar durante un revelado. Termínalo o abandónalo primero.',
    notBackup: 'Ese archivo no es una copia de esta app. No se ha cambiado nada.',
    cutShort: 'Esa copia está incompleta o dañada. No se ha cambiado nada.',
    damaged: 'En esa copia, {{file}} está dañado. No se ha cambiado nada.',
    missing: 'A esa copia le falta {{file}}. No se ha cambiado nada.',
    path: 'Esa copia nombra un archivo fuera de su carpeta de fotos: {{file}}. No se ha cambiado nada.',
    record: 'Esa copia tiene un registro defectuoso en {{place}}. No se ha cambiado nada.',
    newer:
      'Esa copia tiene el formato {{version}}, de una versión más reciente. Actualiza la app para restaurarla.',
    tooLarge: 'Una copia admite como máximo {{max}} GB.',
    older:
      'Esa copia tiene el formato {{version}}, demasiado antiguo para esta app. No se ha cambiado nada.',
    encrypted:
      'Ese zip está cifrado. Descomprímelo con su contraseña y vuelve a comprimirlo sin ella.',
    compression:
      'Ese zip usa una compresión que la app no lee, como Deflate64. Vuelve a comprimirlo con Deflate normal.',
    notUtf8:
      'En esa copia, {{file}} se guardó como UTF-16 o UTF-32. Guárdalo como UTF-8. No se ha cambiado nada.',
    dataTooLarge: 'El data.json de una copia admite como máximo {{max}} MB de registros.',
    tooManyFiles: 'Una copia admite como máximo {{max}} archivos de foto.',
    tooMany:
      'Hay demasiados registros para una copia. El límite es {{max}} de cada tipo. No se ha cambiado nada.',
    browserQuota:
      'El límite de este navegador para la página no admite la copia junto a tus registros actuales. No se ha cambiado nada.',
    incomplete:
      'Exportada, pero esta foto está incompleta porque falta un archivo en el dispositivo: {{photo}}. Fotos incompletas: {{number}}.',
  },
};

export const diagnostics = {
  title: 'Diagnóstico',
  hint: 'Un registro breve de errores y tiempos de aviso, sin nada que hayas escrito. Solo sale del dispositivo si lo compartes.',
  share: 'Compartir diagnóstico',
};
