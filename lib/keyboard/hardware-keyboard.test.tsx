import * as Clipboard from 'expo-clipboard';
import { fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import '@/testing/phone-databases';
import { focusedLabel, holdCommand, pressKeys } from '@/testing/phone-keyboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } });

const WAIT = { timeout: 20_000 };
const SEARCH = '西语、中文、拼音或英语';

const text = (wanted) => screen.findByText(wanted, {}, WAIT);
const labelled = (wanted) => screen.findByLabelText(wanted, {}, WAIT);
const hasRing = (control) => within(control).queryByTestId('focus-ring') !== null;

function tabTo(control) {
  for (let step = 0; step < 40 && !hasRing(control); step++) pressKeys('Tab');
  expect(hasRing(control)).toBe(true);
  expect(screen.getAllByTestId('focus-ring', { includeHiddenElements: true })).toHaveLength(1);
}

test('from the search field, keys open an entry and its table, and copy a form', async () => {
  renderRouter('./app', { initialUrl: '/me' });
  await text('键盘快捷键');
  pressKeys('Command+KeyK');
  fireEvent.changeText(await labelled(SEARCH), 'fui');
  await screen.findAllByText('变位', {}, WAIT);
  for (let step = 0; step < 9 && focusedLabel() !== SEARCH; step++) pressKeys('Shift+Tab');
  for (const own of ['Space', 'KeyT', 'Digit1', 'ArrowLeft', 'Enter', 'Command+KeyC'])
    expect(pressKeys(own)).toBe(false);
  pressKeys('ArrowDown', 'ArrowDown', 'Escape', 'Enter');
  await text('汉西');

  // Search is still in the tree, behind the entry.
  pressKeys('Tab');
  expect(hasRing(screen.getByLabelText('返回'))).toBe(true);
  pressKeys('Command+KeyJ');
  tabTo(await labelled('tú: vas'));
  pressKeys('Command+KeyC');
  expect(await text('已复制')).toBeOnTheScreen();
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('vas');
});

test("the arrows reach an example's word, and Escape returns to it from the bubble", async () => {
  renderRouter('./app', { initialUrl: '/entry/coche' });
  const word = await text('Voy');
  const isChosen = () => word.props.className.includes('chosen');
  for (let step = 0; step < 9 && !isChosen(); step++) pressKeys('ArrowRight');
  pressKeys('Enter');
  const reading = await text(/voy · 陈述式现在时 yo/);
  pressKeys('Tab', 'Escape');
  expect(reading).not.toBeOnTheScreen();
  expect(isChosen()).toBe(true);
  fireEvent(word, 'touchStart');
  expect(isChosen()).toBe(false);
});

test('Tab goes round within a sheet, and the shortcuts below it are off', async () => {
  renderRouter('./app', { initialUrl: '/me' });
  tabTo(await screen.findByRole('button', { name: /外观/ }, WAIT));
  pressKeys('Enter');
  const choices = screen.getAllByRole('radio');
  for (const choice of [...choices, choices[0]]) {
    pressKeys('Tab', 'Command+Digit1');
    expect(hasRing(choice)).toBe(true);
  }
  pressKeys('Shift+Tab', 'Space');
  expect(hasRing(screen.getByRole('button', { name: /深色/ }))).toBe(true);
  expect(screen).toHavePathname('/me');
});

test("holding Command lists the screen's shortcuts", async () => {
  renderRouter('./app', { initialUrl: '/entry/tener' });
  await text('汉西');
  holdCommand(true);
  expect(await text('下一部词典')).toBeOnTheScreen();
  expect(screen.queryByText('选择结果')).toBeNull();
  holdCommand(false);
  expect(screen.queryByText('下一部词典')).toBeNull();
});
