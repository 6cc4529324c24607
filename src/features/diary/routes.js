export const diaryRoutes = [
  {
    name: 'DayEntry',
    // A date has at most one editor, and an open editor never changes its date.
    getId: ({ params }) => params.date,
    getComponent: () => require('./screens/DayEntryScreen').DayEntryScreen,
  },
];
