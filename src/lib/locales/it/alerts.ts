export const alerts = {
  titles: {
    agitate: 'Agita · {{step}}',
    drain: 'Pronto a svuotare · {{step}}',
    change: 'Cambia bagno · {{step}}',
  },
  left: 'Mancano {{time}}, fine: {{end}}',
  ends: 'Fine: {{end}}',
  paused: 'In pausa, mancano {{time}}',
  ended: 'Fine: {{step}}',
  waiting: 'Cambia bagno, poi apri l’app per avviare: {{step}}.',
  openApp: 'Apri subito l’app o i segnali si fermeranno.',
  statusChannel: 'Tempo rimanente',
  test: 'Invia un avviso di prova',
  testSent:
    'Blocca ora il telefono. L’avviso arriva {{seconds}} s dopo il tocco e può avere un altro volume.',
  testTitle: 'Avviso di prova',
  testBody: 'Così suona un segnale a telefono bloccato.',
  readiness: {
    ready: 'Gli avvisi in background sono pronti.',
    refused:
      'Gli avvisi o i loro suoni sono disattivati, quindi il telefono bloccato non dà segnali.',
    inexact:
      'Le sveglie esatte sono disattivate, quindi a telefono bloccato i segnali possono tardare di minuti.',
    failed: 'Impossibile impostare gli avvisi. Tieni l’app aperta.',
    tabOnly: 'In un browser, i segnali richiedono questa scheda aperta e in primo piano.',
  },
  banner: {
    refused: 'Avvisi disattivati. Apri le impostazioni',
    inexact: 'Sveglie esatte disattivate. Apri le impostazioni',
    failed: 'Avvisi non riusciti. Tieni l’app aperta.',
    tabOnly: 'Tieni aperta questa scheda.',
  },
};
