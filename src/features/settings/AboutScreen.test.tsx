import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

const mockOnNoticesLoaded = jest.fn();

jest.mock('../../../assets/notices.json', () => {
  mockOnNoticesLoaded();
  return jest.requireActual<object>('../../../assets/notices.json');
});

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual<object>('expo-constants'),
  default: { expoConfig: { version: '2.3.4', scheme: 'test' } },
}));

const initialUrl = '/about';

// It must stay first, because Jest evaluates a module once per file.
test('does not load the notices until they are opened', async () => {
  await renderApp({ initialUrl });
  expect(mockOnNoticesLoaded).not.toHaveBeenCalled();

  await pressButton('Open-source notices');

  expect(mockOnNoticesLoaded).toHaveBeenCalled();
});

test.each(['Not a medical device', 'Your voice is never saved', 'Version 2.3.4'])(
  'shows "%s"',
  async (text) => {
    await renderApp({ initialUrl });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('a component in the notices opens its licence text', async () => {
  await renderApp({ initialUrl: '/licenses' });

  await pressButton(/^@babel.+runtime,/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
