export function followOtherTabs(onChange: () => void): void {
  addEventListener('storage', ({ key }) => {
    // A tab that is not in use starts again when another changes the run. It would otherwise go on
    // sounding the run as it was, and save that over the change when its step ended.
    if (/^film:\d+:run$/.test(key ?? '')) {
      if (!document.hasFocus()) location.reload();
    } else if (key === null || /^film:(root$|\d+:(settings$|\w+:))/.test(key)) {
      onChange();
    }
  });
  // A page that the browser kept for its back button has heard nothing meanwhile.
  addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
}
