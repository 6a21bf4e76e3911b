export const backup = {
  title: 'Sauvegarde',
  hint: 'Rien n’est conservé dans le cloud. Une sauvegarde est la seule autre copie de vos recettes, notes et photos.',
  export: 'Exporter une sauvegarde',
  restore: 'Restaurer une sauvegarde',
  working: 'En cours… {{percent}} %',
  confirmTitle: 'Tout remplacer par cette sauvegarde ?',
  confirmBody: 'Les données actuelles seront effacées et les réglages remplacés.',
  count: '{{name}} : {{now}} ici, {{then}} dans la sauvegarde',
  recipes: 'Recettes',
  replace: 'Remplacer',
  restored: 'La sauvegarde a été restaurée.',
  recovered:
    'Des données manquantes ou illisibles ont été récupérées depuis la copie de secours de l’app. Vérifiez vos dernières modifications.',
  errors: {
    duringRun:
      'Impossible de restaurer pendant un développement. Terminez-le ou abandonnez-le d’abord.',
    notBackup: 'Ce fichier n’est pas une sauvegarde de cette app. Rien n’a été modifié.',
    cutShort: 'Cette sauvegarde est incomplète ou endommagée. Rien n’a été modifié.',
    damaged: 'Dans cette sauvegarde, {{file}} est endommagé. Rien n’a été modifié.',
    missing: 'Il manque {{file}} dans cette sauvegarde. Rien n’a été modifié.',
    path: 'Cette sauvegarde désigne un fichier hors de son dossier de photos : {{file}}. Rien n’a été modifié.',
    record: 'Cette sauvegarde contient une donnée erronée à {{place}}. Rien n’a été modifié.',
    newer:
      'Cette sauvegarde est au format {{version}}, d’une version plus récente. Mettez l’app à jour pour la restaurer.',
    tooLarge: 'Une sauvegarde contient au plus {{max}} Go.',
    lost: '{{file}} est absent de cet appareil. Supprimez sa photo, puis exportez à nouveau.',
    restoreFailed: 'La restauration a échoué. Vérifiez l’espace libre. Rien n’a été modifié.',
  },
};
