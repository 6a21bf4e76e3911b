/**
 * A tab that is not in use starts again when another changes the run. It would otherwise go on
 * sounding the run as it was, and save that over the change when its step ended.
 */
export function followOtherTabs(): void {
  addEventListener('storage', ({ key }) => {
    if (key && /^film:\d+:run$/.test(key) && !document.hasFocus()) location.reload();
  });
}
