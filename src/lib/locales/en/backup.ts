export const backup = {
  title: 'Backup',
  hint: 'The app sends nothing anywhere. Export a backup to keep your recipes, notes and photos somewhere else.',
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
    older:
      'That backup is in format {{version}}, which is too old for this app. Nothing was changed.',
    encrypted: 'That zip is encrypted. Unzip it with its password, and zip it again without one.',
    compression:
      'That zip uses a compression method that the app cannot read, such as Deflate64. Zip it again with plain Deflate.',
    notUtf8:
      'In that backup, {{file}} was saved as UTF-16 or UTF-32. Save it as UTF-8. Nothing was changed.',
    dataTooLarge: 'A backup’s data.json can hold at most {{max}} MB of records.',
    tooManyFiles: 'A backup can hold at most {{max}} photo files.',
    tooMany:
      'There are too many records for a backup. The limit is {{max}} of each kind. Nothing was changed.',
    browserQuota:
      'This browser’s limit for the page cannot hold the backup beside your present records. Nothing was changed.',
    incomplete:
      'Exported, but this photo is incomplete, since a file of it is missing from the device: {{photo}}. Incomplete photos: {{number}}.',
  },
};

export const diagnostics = {
  title: 'Diagnostics',
  hint: 'A short log of errors and cue times, with nothing that you wrote. It leaves this device only if you share it.',
  share: 'Share diagnostics',
};
