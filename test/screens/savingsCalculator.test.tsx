import { screen } from '@testing-library/react-native';
import { enterText, launchApp, pressButton } from '../support/testApp';

const VALID_INPUTS = {
  'Old power': '75',
  'New power': '55',
  'Hours per year': '4000',
  'Price per kWh': '0.8',
};

async function fillCalculator(overrides = {}) {
  const app = await launchApp({ path: 'savings-calculator' });
  for (const [label, text] of Object.entries({ ...VALID_INPUTS, ...overrides })) {
    await enterText(label, text);
  }
  return app;
}

it('shows the saving and the energy as soon as the inputs are valid', async () => {
  await fillCalculator();

  expect(screen.getByText('64,000')).toBeOnTheScreen();
  expect(screen.getByText('80,000 kWh saved a year')).toBeOnTheScreen();
});

it.each([
  ['Price per kWh', '0,8', '64,000'],
  ['New power', '7,5', '216,000'],
  ['Hours per year', '4 000', '64,000'],
  ['Price per kWh', '0.12341', '9,872.80'],
])('reads %s "%s" and shows %s', async (label, text, expectedSaving) => {
  await fillCalculator({ [label]: text });

  expect(screen.getByText(expectedSaving)).toBeOnTheScreen();
});

it.each([
  ['Hours per year', '4,000', 'Type 4000 for thousands, or 4'],
  ['Hours per year', '9000', 'Must be 8784 or less'],
  ['New power', '7,5,1', 'Enter a number, such as 7.5'],
  ['New power', '75', 'Must be below the old power'],
  ['New power', '-5', 'Must be more than 0'],
  ['Old power', '7,5', 'Must be below the old power'],
  ['Price per kWh', '0', 'Must be more than 0'],
  ['Price per kWh', '', 'Enter the price'],
])('refuses %s "%s" with "%s"', async (label, text, expectedMessage) => {
  await fillCalculator({ [label]: text });

  await pressButton('Share result');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText(/kWh saved/)).toBeNull();
});

it('does not compare the new power with a missing old power', async () => {
  await fillCalculator({ 'Old power': '' });

  await pressButton('Share result');

  await screen.findByText('Enter the old power');
  expect(screen.queryByText('Must be below the old power')).toBeNull();
});

it('shares the result with its inputs', async () => {
  const app = await fillCalculator();

  await pressButton('Share result');

  expect(app.platform.links.sharedTexts[0].split('\n')).toEqual([
    'Estimated annual saving: 64,000',
    'Energy saved: 80,000 kWh a year (26.7%)',
    'Power: from 75 kW to 55 kW',
    'Based on 4000 running hours a year at 0.8 per kWh.',
  ]);
});
