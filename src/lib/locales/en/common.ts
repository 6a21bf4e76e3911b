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
  tabs: {
    develop: 'Develop',
    scan: 'Scan',
    photos: 'Photos',
    more: 'More',
  },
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
    'Your saved data could not be read. Nothing was erased. If this lasts, close the app and open it again.',
  newerVersion:
    'Your data was saved by a newer version of the app and is untouched. Update the app to use it.',
  unexpected: 'Something went wrong in the app. Share diagnostics, in Settings, has the cause.',
  olderVersion: 'Your data is in a format too old for this app, and is untouched.',
  rollsNotCounted: 'The rolls could not be saved to their batch yet. The app keeps trying.',
  noFiles:
    'This browser gives the page no files. Use HTTPS or localhost, outside a private window.',
};
