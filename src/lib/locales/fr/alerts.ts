export const alerts = {
  titles: {
    agitate: 'Agitez · {{step}}',
    drain: 'Bientôt vider · {{step}}',
    change: 'Changez de bain · {{step}}',
  },
  left: 'Reste {{time}}, fin à {{end}}',
  ends: 'Fin à {{end}}',
  paused: 'En pause, reste {{time}}',
  ended: 'Terminé : {{step}}',
  waiting: 'Changez de bain, puis ouvrez l’app pour lancer : {{step}}.',
  openApp: 'Ouvrez l’app maintenant, sinon les signaux s’arrêteront.',
  statusChannel: 'Temps restant',
  test: 'Envoyer une alerte de test',
  testSent:
    'Verrouillez le téléphone. L’alerte arrive {{seconds}} s après votre appui, peut-être à un autre volume.',
  testTitle: 'Alerte de test',
  testBody: 'Voici un signal, téléphone verrouillé.',
  readiness: {
    ready: 'Les alertes en arrière-plan sont prêtes.',
    refused:
      'Les alertes ou leurs sons sont désactivés : verrouillé, le téléphone ne signale rien.',
    inexact:
      'Les alarmes exactes sont désactivées : téléphone verrouillé, les signaux peuvent avoir des minutes de retard.',
    failed: 'Les alertes n’ont pas pu être programmées. Gardez l’app ouverte.',
    tabOnly: 'Dans un navigateur, les signaux exigent cet onglet ouvert et au premier plan.',
  },
  banner: {
    refused: 'Alertes désactivées. Ouvrir les réglages',
    inexact: 'Alarmes exactes désactivées. Ouvrir les réglages',
    failed: 'Alertes en échec. Gardez l’app ouverte.',
    tabOnly: 'Gardez cet onglet ouvert.',
  },
};
