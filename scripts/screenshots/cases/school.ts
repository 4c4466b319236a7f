import { defineCases } from '../defineCases';

defineCases('school', {
  groups: { scenario: 'school', path: '', expectedText: 'Room 104', isMainScreen: true },
  classroom: {
    scenario: 'school',
    path: 'groups/{Room 104}',
    expectedText: 'Teaching wall',
    isMainScreen: true,
  },
  corridor: {
    scenario: 'school',
    path: 'groups/{Corridor}',
    expectedText: '12 of 13 lights',
    isMainScreen: true,
  },
  timers: { scenario: 'school', path: 'timers', expectedText: 'Working hours', isMainScreen: true },
  report: { scenario: 'school', path: 'report', expectedText: 'Share PDF', isMainScreen: true },
  profile: {
    scenario: 'school',
    path: 'groups/{Room 106}',
    act: (app) => app.press(/^Profile: Classroom/),
    expectedText: 'Where Room 106 differs',
    isMainScreen: true,
  },
});
