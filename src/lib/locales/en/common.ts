export const common = {
  appName: 'Film Development Assistant',
  back: 'Back',
  cancel: 'Cancel',
  dismiss: 'Dismiss',
  done: 'Done',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  undo: 'Undo',
  openSettings: 'Open settings',
  tabs: { develop: 'Develop', scan: 'Scan', photos: 'Photos', more: 'More' },
  crash: {
    title: 'The screen could not be drawn',
    body: 'A run in progress keeps its time and its cues.',
    retry: 'Try again',
  },
};

export const errors = {
  saveFailed: 'Could not save. Free some storage space and try again.',
  runSaveFailed: 'Could not save the run. Keep the app open.',
  unreadable_one: '{{count}} saved item could not be read. It has been set aside, not erased.',
  unreadable_other:
    '{{count}} saved items could not be read. They have been set aside, not erased.',
  storageFailed:
    'Your saved data could not be opened. Nothing was erased. Close the app and open it again.',
  newerVersion:
    'Your data was saved by a newer version of the app and is untouched. Update the app to use it.',
};

export const input = {
  minutes: 'min',
  seconds: 's',
  minutesOf: '{{name}}, minutes',
  secondsOf: '{{name}}, seconds',
  temperature: {
    blank: 'Enter the temperature.',
    notANumber: 'Enter the temperature as a number, such as {{example}}.',
    outOfRange: 'The temperature must be between {{min}} and {{max}}.',
  },
  volume: {
    blank: 'Enter the volume.',
    notANumber: 'Enter the volume as a number, such as {{example}}.',
    outOfRange: 'The volume must be between {{min}} and {{max}}.',
    ambiguous: 'That could be thousands or decimals. Leave out the comma or point.',
  },
  duration: {
    notWhole: 'Use whole numbers: minutes in the first box, seconds in the second.',
    secondsTooMany: 'Seconds go up to 59.',
    outOfRange: 'A step lasts from 0:01 to 99:59.',
  },
  wholeNumber: 'Enter a whole number from {{min}} to {{max}}.',
};
