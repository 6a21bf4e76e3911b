export const alerts = {
  left: 'Mancano {{time}}, fine: {{end}}',
  ends: 'Fine: {{end}}',
  paused: 'In pausa, mancano {{time}}',
  ended: 'Fine: {{step}}',
  waiting: 'Cambia bagno, poi apri l’app per avviare: {{step}}.',
  openApp: 'Apri subito l’app o i segnali si fermeranno.',
  statusChannel: 'Tempo rimanente',
  test: 'Prova con il telefono bloccato',
  testTitle: 'Avviso di prova',
  testBody: 'Così suona un segnale se l’app è stata fermata.',
  readiness: {
    ready: 'Gli avvisi in background sono pronti.',
    refused: 'Gli avvisi o i loro suoni sono disattivati: nessun segnale se l’app si ferma.',
    inexact: 'Le sveglie esatte sono disattivate: gli avvisi possono tardare di minuti.',
    failed: 'Impossibile impostare gli avvisi. Tieni l’app aperta.',
    tabOnly: 'In un browser, i segnali richiedono questa scheda aperta e in primo piano.',
    awake: 'A telefono bloccato l’app suona da sé i segnali, anche in silenzioso.',
    alertsOnly: 'A telefono bloccato suonano solo gli avvisi, e il silenzioso può zittirli.',
    late: 'L’ultima volta gli avvisi di questo telefono sono arrivati tardi. Escludi l’app dal risparmio energetico o tienila aperta.',
    gap: 'Questa ricetta ha più segnali di quanti avvisi entrino: se l’app si ferma, possono coprire solo {{time}}, poi devi aprirla.',
  },
  banner: {
    refused: 'Avvisi disattivati. Apri le impostazioni',
    inexact: 'Sveglie esatte disattivate. Apri le impostazioni',
    failed: 'Avvisi non riusciti. Tieni l’app aperta.',
    tabOnly: 'Tieni aperta questa scheda.',
    late: 'Avvisi in ritardo. Tieni l’app aperta.',
  },
  awake: 'Riproduce i segnali del timer',
  tested: {
    ahead:
      'Blocca ora il telefono. Dopo {{app}} s l’app suona due note ascendenti, dopo {{alert}} s un avviso suona note discendenti.',
    played: 'Le note ascendenti le ha suonate l’app a telefono bloccato, al volume multimediale.',
    notLocked: 'Il telefono non era bloccato quando l’app ha suonato le note ascendenti. Riprova.',
    silent:
      'L’app non ha potuto suonare le note ascendenti: a telefono bloccato restano solo gli avvisi.',
    alert:
      'Le note discendenti sono l’avviso. Se non le senti, controlla suoneria e volume della sveglia.',
  },
};
