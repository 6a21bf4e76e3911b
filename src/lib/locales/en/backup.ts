export const backup = {
  title: 'Backup',
  hint: 'Nothing is kept in a cloud. A backup is the only other copy of your recipes, notes and photos.',
  export: 'Export backup',
  restore: 'Restore from backup',
  working: 'Working… {{percent}} %',
  confirmTitle: 'Replace everything with this backup?',
  confirmBody: 'What is here now is erased, and the settings are replaced too.',
  count: '{{name}}: {{now}} now, {{then}} in the backup',
  recipes: 'Recipes',
  replace: 'Replace',
  restored: 'The backup has been restored.',
  recovered:
    'Some saved data was missing or unreadable, and was recovered from the app’s spare copy. Check your latest changes.',
  errors: {
    duringRun: 'A backup cannot be restored during a run. Finish or abandon it first.',
    notBackup: 'That file is not a backup from this app. Nothing was changed.',
    cutShort: 'That backup is incomplete or damaged. Nothing was changed.',
    damaged: 'In that backup, {{file}} is damaged. Nothing was changed.',
    missing: 'That backup lacks {{file}}. Nothing was changed.',
    path: 'That backup names a file outside its photo folder: {{file}}. Nothing was changed.',
    record: 'That backup has a faulty record at {{place}}. Nothing was changed.',
    newer:
      'That backup is in format {{version}}, from a newer version of the app. Update the app to restore it.',
    tooLarge: 'A backup can hold at most {{max}} GB.',
    lost: '{{file}} is missing from this device. Delete its photo, then export again.',
    restoreFailed: 'The backup could not be restored. Check the free space. Nothing was changed.',
  },
};
