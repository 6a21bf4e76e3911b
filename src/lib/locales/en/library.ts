export const settings = { title: 'Settings', temperature: 'Temperature', volume: 'Volume' };
