export const alerts = {
  left: 'Zostało {{time}}, koniec o {{end}}',
  ends: 'Koniec o {{end}}',
  paused: 'Wstrzymano, zostało {{time}}',
  ended: 'Koniec: {{step}}',
  waiting: 'Zmień kąpiel i otwórz aplikację, aby zacząć: {{step}}.',
  openApp: 'Otwórz teraz aplikację, inaczej sygnały ustaną.',
  statusChannel: 'Pozostały czas',
  test: 'Sprawdź z zablokowanym telefonem',
  testTitle: 'Alert próbny',
  testBody: 'Tak brzmi sygnał, gdy aplikacja została zatrzymana.',
  readiness: {
    ready: 'Alerty w tle są gotowe.',
    refused:
      'Alerty lub ich dźwięki są wyłączone, więc po zatrzymaniu aplikacji sygnałów nie będzie.',
    inexact: 'Dokładne alarmy są wyłączone, więc alerty mogą się spóźniać o minuty.',
    failed: 'Nie udało się ustawić alertów. Nie zamykaj aplikacji.',
    tabOnly: 'W przeglądarce sygnały wymagają, by ta karta była otwarta i widoczna.',
    awake: 'Po zablokowaniu aplikacja sama gra sygnały, nawet przy wyciszeniu.',
    alertsOnly: 'Po zablokowaniu sygnały dają tylko alerty, a wyciszenie może je stłumić.',
    late: 'Ostatnio alerty na tym telefonie się spóźniały. Wyłącz oszczędzanie baterii dla aplikacji lub jej nie zamykaj.',
    gap: 'Ta receptura ma więcej sygnałów, niż mieszczą alerty: po zatrzymaniu aplikacji mogą starczyć tylko na {{time}}, potem trzeba ją otworzyć.',
  },
  banner: {
    refused: 'Alerty wyłączone. Otwórz ustawienia',
    inexact: 'Dokładne alarmy wyłączone. Otwórz ustawienia',
    failed: 'Błąd alertów. Nie zamykaj aplikacji.',
    tabOnly: 'Nie zamykaj tej karty.',
    late: 'Alerty spóźnione. Nie zamykaj aplikacji.',
  },
  awake: 'Odtwarza sygnały minutnika',
  tested: {
    ahead:
      'Zablokuj teraz telefon. Po {{app}} s aplikacja zagra dwa rosnące tony, a po {{alert}} s alert zagra tony opadające.',
    played:
      'Rosnące tony zagrała sama aplikacja przy zablokowanym telefonie, z głośnością multimediów.',
    notLocked:
      'Telefon nie był zablokowany, gdy aplikacja grała rosnące tony. Sprawdź jeszcze raz.',
    silent:
      'Aplikacja nie zdołała zagrać rosnących tonów, więc po zablokowaniu zostają tylko alerty.',
    alert: 'Tony opadające to alert. Jeśli ich nie słychać, sprawdź dzwonek i głośność alarmu.',
  },
};
