export const alerts = {
  left: 'Reste {{time}}, fin à {{end}}',
  ends: 'Fin à {{end}}',
  paused: 'En pause, reste {{time}}',
  ended: 'Terminé : {{step}}',
  waiting: 'Changez de bain, puis ouvrez l’app pour lancer : {{step}}.',
  openApp: 'Ouvrez l’app maintenant, sinon les signaux s’arrêteront.',
  statusChannel: 'Temps restant',
  test: 'Tester, téléphone verrouillé',
  testTitle: 'Alerte de test',
  testBody: 'Voici comment sonne un signal si l’app a été arrêtée.',
  readiness: {
    ready: 'Les alertes en arrière-plan sont prêtes.',
    refused: 'Les alertes ou leurs sons sont désactivés : aucun signal si l’app s’arrête.',
    inexact:
      'Les alarmes exactes sont désactivées : les alertes peuvent avoir des minutes de retard.',
    failed: 'Les alertes n’ont pas pu être programmées. Gardez l’app ouverte.',
    tabOnly: 'Dans un navigateur, les signaux exigent cet onglet ouvert et au premier plan.',
    awake: 'Téléphone verrouillé, l’app joue elle-même ses signaux, même en silencieux.',
    alertsOnly:
      'Téléphone verrouillé, seules les alertes sonnent, et le mode silencieux peut les couper.',
    late: 'La dernière fois, les alertes de ce téléphone étaient en retard. Excluez l’app de l’économiseur de batterie ou gardez-la ouverte.',
    gap: 'Cette recette a plus de signaux que les alertes n’en contiennent : si l’app s’arrête, elles peuvent ne couvrir que {{time}}, puis il faut l’ouvrir.',
  },
  banner: {
    refused: 'Alertes désactivées. Ouvrir les réglages',
    inexact: 'Alarmes exactes désactivées. Ouvrir les réglages',
    failed: 'Alertes en échec. Gardez l’app ouverte.',
    tabOnly: 'Gardez cet onglet ouvert.',
    late: 'Alertes en retard. Gardez l’app ouverte.',
  },
  awake: 'Joue les signaux du minuteur',
  tested: {
    ahead:
      'Verrouillez le téléphone. Après {{app}} s, l’app joue deux notes montantes ; après {{alert}} s, une alerte joue des notes descendantes.',
    played: 'Les notes montantes venaient de l’app, téléphone verrouillé, au volume des médias.',
    notLocked:
      'Le téléphone n’était pas verrouillé lors des notes montantes de l’app. Refaites le test.',
    silent: 'L’app n’a pas pu jouer ses notes montantes : verrouillé, tout dépendra des alertes.',
    alert:
      'Les notes descendantes sont l’alerte. Si vous ne les entendez pas, vérifiez la sonnerie et le volume de l’alarme.',
  },
};
