import { fireEvent, screen } from '@testing-library/react-native';

import { failNextRead, failNextWrite } from '../../../../test/support/createTestDatabase';
import { renderApp } from '../../../../test/support/renderApp';
import { silenceWarnings } from '../../../../test/support/silenceWarnings';
import {
  doubleTapButton,
  dragSlider,
  openTab,
  pressButton,
  selectRadio,
} from '../../../../test/support/userActions';
import { createPreset, listPresets } from '../../../database/presetRepository';
import { listSessionRecords } from '../../../database/sessionRepository';
import { DEFAULT_CUSTOM_SETTINGS } from '../../../domain/presets';

async function openCustom() {
  const app = await renderApp({
    prepare: ({ database }) =>
      createPreset(database, 'Evening', { ...DEFAULT_CUSTOM_SETTINGS, mood: 'deep' }),
  });
  await openTab('Custom');
  const listNames = async () => (await listPresets(app.database)).map(({ name }) => name).sort();
  return { ...app, listNames };
}

function typeName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

async function savePresetAs(name: string) {
  await pressButton('Save preset');
  typeName(name);
  await pressButton('Save');
}

async function chooseOption(option: 'Edit' | 'Rename' | 'Delete') {
  await pressButton('Options for Evening');
  await pressButton(option);
}

test('without presets, the list says how to make one', async () => {
  await renderApp();

  await openTab('Custom');

  expect(screen.getByText('No presets yet')).toBeVisible();
});

test('a saved preset appears in the list under its trimmed name', async () => {
  await openCustom();

  await savePresetAs('  <b>Łąka</b> 🌙 ');

  expect(screen.getByRole('radio', { name: '<b>Łąka</b> 🌙' })).toBeChecked();
});

test('a double tap on Save stores one preset', async () => {
  const app = await openCustom();
  await pressButton('Save preset');
  typeName('Morning');

  await doubleTapButton('Save');

  expect(await app.listNames()).toEqual(['Evening', 'Morning']);
});

test.each([
  ['  ', 'Enter a name.'],
  ['a'.repeat(41), 'Use at most 40 characters.'],
])('the name "%s" is refused', async (name, expectedError) => {
  await openCustom();

  await savePresetAs(name);

  expect(screen.getByText(expectedError)).toBeVisible();
});

test('a typed name survives a tap outside the sheet', async () => {
  await openCustom();
  await pressButton('Save preset');
  typeName('Morning');

  await pressButton('Close');
  await pressButton('Save preset');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Morning');
});

test('tapping a preset loads its values', async () => {
  await openCustom();

  await selectRadio('Evening');

  expect(screen.getByRole('radio', { name: 'Deep' })).toBeChecked();
});

test('tapping a preset keeps unsaved changes until that is confirmed', async () => {
  await openCustom();
  await selectRadio('Uplifting');

  await selectRadio('Evening');
  await pressButton('Cancel');

  expect(screen.getByRole('radio', { name: 'Uplifting' })).toBeChecked();
});

test('Edit replaces unsaved changes once that is confirmed', async () => {
  await openCustom();
  await selectRadio('Uplifting');

  await chooseOption('Edit');
  await pressButton('Load preset');

  expect(screen.getByRole('radio', { name: 'Deep' })).toBeChecked();
});

test('saving after loading a preset leaves that preset as it was', async () => {
  const app = await openCustom();
  await selectRadio('Evening');
  await dragSlider('Gong', 90);

  await savePresetAs('Louder');

  expect(await listPresets(app.database)).toContainEqual(
    expect.objectContaining({ name: 'Evening', gong: 25 }),
  );
});

test('Edit overwrites the preset', async () => {
  const app = await openCustom();
  await chooseOption('Edit');
  await dragSlider('Gong', 90);

  await pressButton('Save changes');

  expect(await listPresets(app.database)).toMatchObject([
    { name: 'Evening', mood: 'deep', gong: 90 },
  ]);
});

test('Rename changes the name', async () => {
  const app = await openCustom();
  await chooseOption('Rename');
  typeName('Night');

  await pressButton('Save');

  expect(await app.listNames()).toEqual(['Night']);
});

test('Delete keeps the preset until it is confirmed', async () => {
  const app = await openCustom();
  await chooseOption('Delete');

  await pressButton('Cancel');

  expect(await app.listNames()).toEqual(['Evening']);
});

test('deleting a preset leaves its name in past sessions', async () => {
  const app = await openCustom();
  await selectRadio('Evening');
  for (const name of ['Start', 'Begin', 'Stop', 'Done']) await pressButton(name);

  await chooseOption('Delete');
  await pressButton('Delete');

  expect(await app.listNames()).toEqual([]);
  expect(await listSessionRecords(app.database)).toMatchObject([{ displayName: 'Evening' }]);
});

describe('when the database fails', () => {
  beforeEach(silenceWarnings);

  test('a new name stays in its field beside the message', async () => {
    failNextWrite((await openCustom()).database);

    await savePresetAs('Morning');

    expect(screen.getByRole('alert', { name: /^Couldn’t save that/ })).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Morning');
  });

  test.each([
    ['Edit', 'Save changes'],
    ['Rename', 'Save'],
    ['Delete', 'Delete'],
  ] as const)('%s shows a message and keeps the preset', async (option, confirmation) => {
    const app = await openCustom();
    const presets = await listPresets(app.database);
    await chooseOption(option);
    failNextWrite(app.database);

    await pressButton(confirmation);

    expect(screen.getByText(/^Couldn’t save that/)).toBeVisible();
    expect(await listPresets(app.database)).toEqual(presets);
  });

  test('the list can be loaded again', async () => {
    failNextRead((await renderApp()).database);
    await openTab('Custom');

    await pressButton('Retry');

    expect(screen.getByText('No presets yet')).toBeVisible();
  });
});
