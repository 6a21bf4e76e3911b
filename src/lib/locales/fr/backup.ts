export const backup = {
  title: 'Sauvegarde',
  hint: 'L’app n’envoie rien. Exportez une sauvegarde pour garder ailleurs vos recettes, notes et photos.',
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
    older:
      'Cette sauvegarde est au format {{version}}, trop ancien pour cette app. Rien n’a été modifié.',
    encrypted:
      'Ce zip est chiffré. Décompressez-le avec son mot de passe, puis recompressez-le sans.',
    compression:
      'Ce zip utilise une compression que l’app ne lit pas, comme Deflate64. Recompressez-le en Deflate simple.',
    notUtf8:
      'Dans cette sauvegarde, {{file}} est en UTF-16 ou UTF-32. Enregistrez-le en UTF-8. Rien n’a été modifié.',
    dataTooLarge: 'Le data.json d’une sauvegarde contient au plus {{max}} Mo de données.',
    tooManyFiles: 'Une sauvegarde contient au plus {{max}} fichiers photo.',
    tooMany:
      'Trop d’éléments pour une sauvegarde. La limite est de {{max}} par type. Rien n’a été modifié.',
    browserQuota:
      'La limite de ce navigateur pour la page ne suffit pas pour la sauvegarde en plus de vos données. Rien n’a été modifié.',
    incomplete:
      'Exportée, mais cette photo est incomplète car un fichier manque sur l’appareil : {{photo}}. Photos incomplètes : {{number}}.',
  },
};

export const diagnostics = {
  title: 'Diagnostic',
  hint: 'Un court journal des erreurs et des signaux, sans aucun de vos textes. Il ne quitte l’appareil que si vous le partagez.',
  share: 'Partager le diagnostic',
};
