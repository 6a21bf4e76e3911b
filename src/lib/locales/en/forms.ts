export const input = {
  minutes: 'min',
  seconds: 's',
  minutesOf: '{{name}}, minutes',
  secondsOf: '{{name}}, seconds',
  temperature: {
    blank: 'Enter the temperature.',
    notANumber: 'Enter the temperature as a number, such as {{example}}.',
    outOfRange: 'The temperature must be between {{min}} and {{max}}.',
    unlikely: 'No film is developed at {{temperature}}. If you do mean it, type the unit too.',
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
    tooLong:
      'A step lasts up to 99:59. For longer, add a step in the recipe and mark it “Stays in the same bath”.',
  },
  wholeNumber: 'Enter a whole number from {{min}} to {{max}}.',
};

export const form = {
  required: 'Enter a name.',
  tooLong: 'This has {{length}} characters. The limit is {{max}}.',
  number: 'Enter a number from {{min}} to {{max}}.',
  date: 'There is no such day.',
  year: 'Enter the year with four digits.',
  parts: {
    day: 'Day',
    month: 'Month',
    year: 'Year',
  },
  name: 'Name',
  notes: 'Notes',
  none: 'None',
  search: 'Search',
  narrow: 'Type to see more.',
  invalid: 'Correct the marked fields, then save.',
  discardTitle: 'Discard your changes?',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  deleteTitle: 'Delete “{{name}}”?',
  deleteBody: 'This cannot be undone.',
  future: 'That day is still to come.',
  oneNumberEach:
    'Each box takes one number: parts of concentrate, then parts of water. For 1+50, type 1 and 50.',
  secondConcentrate: 'Second concentrate',
};
