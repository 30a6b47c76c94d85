require('react-native-gesture-handler/jestSetup');

// WatermelonDB's Node dispatcher runs the real SQLiteAdapter on better-sqlite3.
jest.mock('@nozbe/watermelondb/adapters/sqlite/makeDispatcher', () =>
  jest.requireActual('@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js'),
);

// Reanimated loads in Jest only on top of the worklets mock.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
