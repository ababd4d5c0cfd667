import { ROUTINE_ANSWERS } from '../../dev/demo/demoReportAnswers';
import { pressButton } from './phone';

function enterAnswer(page, item, answer) {
  if (answer === null) {
    return page.getByRole('checkbox', { name: `Not measured: ${item.label}` }).check();
  }
  if (item.kind !== 'choice') {
    return page.getByRole('textbox', { name: item.label, exact: true }).fill(String(answer));
  }
  const option = item.options.find(({ value }) => value === answer);
  return page
    .getByRole('radiogroup', { name: item.label, exact: true })
    .getByRole('radio', { name: option.label, exact: true })
    .check();
}

/** Answers all 46 items, from the first step of the open form to its review page. */
export async function fillReport(page, session, overrides = {}) {
  const answers = { ...ROUTINE_ANSWERS, ...overrides };
  const { sections } = await session.call('GET', '/reports/template');
  for (const { items } of sections) {
    for (const item of items) await enterAnswer(page, item, answers[item.key]);
    await pressButton(page, /^Next: /);
  }
}

/** Draws a looped line on the open signature pad. */
export async function drawSignature(page) {
  const pad = page.getByTestId('signature-pad');
  // Waits for the end of the modal's animation.
  await pad.hover();
  const { x, y, height } = await pad.boundingBox();
  await page.mouse.move(x + 50, y + height / 2);
  await page.mouse.down();
  for (let angle = 0; angle < 25; angle += 0.4) {
    const radius = 45 - angle;
    await page.mouse.move(
      x + 30 + angle * 8 + 20 * Math.cos(angle),
      y + height / 2 - radius * Math.sin(angle),
    );
  }
  await page.mouse.up();
}
