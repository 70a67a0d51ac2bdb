import { LAYOUT_PROMPT_PENDING } from '../../domain/deviceValues';
import { buildPerson } from '../../test/builders';
import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { getDotCenter, getNameLabel } from '../support/map';
import { EMPTY_POINT, SMALL_MAP } from '../support/smallMap';
import { testScreen } from '../support/testScreen';
import { dragFinger, longPressPoint, startTouch } from '../support/touch';

testScreen('map', async (page) => {
  await launchApp(page);
  await tapButton(page, 'Dismiss hint');
  await expect(getNameLabel(page, 'Sam Rivera')).toBeVisible();
});

testScreen('map-empty', async (page) => {
  await launchApp(page, { scenario: 'empty' });
  await expect(page.getByRole('button', { name: 'Add your first person' })).toBeVisible();
});

testScreen('map-no-matches', async (page) => {
  await launchApp(page, { data: { ...SMALL_MAP, personGroups: [] } });
  await page.getByRole('checkbox', { name: 'Hobby' }).tap();
  await expect(getVisibleText(page, 'No one matches')).toBeVisible();
});

testScreen('map-connecting', async (page) => {
  await launchApp(page);
  await longPressPoint(page, await getDotCenter(page, 'Sam Rivera'));
  await expect(getVisibleText(page, 'Tap someone Sam knows')).toBeVisible();
});

testScreen('map-dragging', async (page) => {
  await launchApp(page, { data: SMALL_MAP });
  const start = await getDotCenter(page, 'Sam Rivera');
  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x + 70, y: start.y + 70 });
  await expect(page.getByTestId('drag-line')).toHaveCount(2);
});

testScreen('map-move-failed', async (page) => {
  await launchApp(page, { scenario: 'disk-full', data: SMALL_MAP });
  await dragFinger(page, await getDotCenter(page, 'Sam Rivera'), EMPTY_POINT);
  await expect(getVisibleText(page, /^Your phone is out of space/)).toBeVisible();
});

testScreen('map-placement-failed', async (page) => {
  await launchApp(page, { scenario: 'disk-full', data: { people: [buildPerson()] } });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

testScreen('map-layout-offer', async (page) => {
  await launchApp(page, {
    scenario: 'unlinked',
    deviceValues: { [LAYOUT_PROMPT_PENDING.key]: true },
  });
  await expect(page.getByRole('button', { name: 'Tidy up now' })).toBeVisible();
});

testScreen('map-long-text', async (page) => {
  await launchApp(page, { scenario: 'long-text' });
  await expect(getNameLabel(page, '田中花子')).toBeVisible();
});

testScreen('map-far-view', async (page) => {
  await launchApp(page, { scenario: 'typical' });
  await expect(page.getByTestId(/^label-group-/).first()).toBeVisible();
});
