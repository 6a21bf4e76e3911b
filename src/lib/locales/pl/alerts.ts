export const alerts = {
  titles: {
    agitate: 'Mieszaj · {{step}}',
    drain: 'Zaraz wylej · {{step}}',
    change: 'Zmień kąpiel · {{step}}',
  },
  left: 'Zostało {{time}}, koniec o {{end}}',
  ends: 'Koniec o {{end}}',
  paused: 'Wstrzymano, zostało {{time}}',
  ended: 'Koniec: {{step}}',
  waiting: 'Zmień kąpiel i otwórz aplikację, aby zacząć: {{step}}.',
  openApp: 'Otwórz teraz aplikację, inaczej sygnały ustaną.',
  statusChannel: 'Pozostały czas',
  test: 'Wyślij alert próbny',
  testSent:
    'Zablokuj teraz telefon. Alert przyjdzie {{seconds}} s po dotknięciu i może mieć inną głośność.',
  testTitle: 'Alert próbny',
  testBody: 'Tak brzmi sygnał na zablokowanym telefonie.',
  readiness: {
    ready: 'Alerty w tle są gotowe.',
    refused: 'Alerty lub ich dźwięki są wyłączone, więc zablokowany telefon nie da sygnałów.',
    inexact:
      'Dokładne alarmy są wyłączone, więc na zablokowanym telefonie sygnały mogą spóźniać się o minuty.',
    failed: 'Nie udało się ustawić alertów. Nie zamykaj aplikacji.',
    tabOnly: 'W przeglądarce sygnały wymagają, by ta karta była otwarta i widoczna.',
  },
  banner: {
    refused: 'Alerty wyłączone. Otwórz ustawienia',
    inexact: 'Dokładne alarmy wyłączone. Otwórz ustawienia',
    failed: 'Błąd alertów. Nie zamykaj aplikacji.',
    tabOnly: 'Nie zamykaj tej karty.',
  },
};
