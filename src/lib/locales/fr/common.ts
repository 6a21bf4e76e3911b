export const common = {
  appName: 'Film Development Assistant',
  back: 'Retour',
  cancel: 'Annuler',
  dismiss: 'Fermer',
  done: 'Terminé',
  save: 'Enregistrer',
  edit: 'Modifier',
  delete: 'Supprimer',
  undo: 'Annuler',
  openSettings: 'Ouvrir les réglages',
  tabs: {
    develop: 'Développer',
    scan: 'Numériser',
    photos: 'Photos',
    more: 'Plus',
  },
  crash: {
    title: 'L’écran n’a pas pu s’afficher',
    body: 'Un développement en cours garde son temps et ses signaux.',
    retry: 'Réessayer',
  },
};

export const errors = {
  saveFailed: 'Enregistrement impossible. Libérez de l’espace et réessayez.',
  runSaveFailed: 'Développement non enregistré. Gardez l’app ouverte.',
  unreadable_one: '{{count}} élément enregistré est illisible. Il a été mis de côté, pas effacé.',
  unreadable_many:
    '{{count}} éléments enregistrés sont illisibles. Ils ont été mis de côté, pas effacés.',
  unreadable_other:
    '{{count}} éléments enregistrés sont illisibles. Ils ont été mis de côté, pas effacés.',
  storageFailed:
    'Vos données n’ont pas pu être lues. Rien n’a été effacé. Si cela dure, fermez l’app et rouvrez-la.',
  newerVersion:
    'Vos données viennent d’une version plus récente et sont intactes. Mettez l’app à jour pour les utiliser.',
  unexpected:
    'Une erreur s’est produite dans l’app. La cause figure dans les réglages, sous « Partager le diagnostic ».',
  olderVersion: 'Vos données sont dans un format trop ancien pour cette app et restent intactes.',
  rollsNotCounted: 'Les films n’ont pas encore pu être comptés dans leur lot. L’app réessaie.',
  noFiles:
    'Ce navigateur refuse les fichiers à la page. Utilisez HTTPS ou localhost, hors navigation privée.',
};
