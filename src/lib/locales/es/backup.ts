export const backup = {
  title: 'Copia de seguridad',
  hint: 'Nada se guarda en la nube. La copia de seguridad es la única otra copia de tus recetas, notas y fotos.',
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
    lost: 'Falta {{file}} en este dispositivo. Elimina su foto y vuelve a exportar.',
    restoreFailed:
      'No se pudo restaurar la copia. Comprueba el espacio libre. No se ha cambiado nada.',
  },
};
