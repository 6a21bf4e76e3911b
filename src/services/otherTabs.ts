/** Calls back when another copy of the app has changed the records or the settings. */
export type OtherTabs = (onChange: () => void) => void;

/** A phone runs one copy of the app. */
export const followOtherTabs: OtherTabs = () => undefined;
