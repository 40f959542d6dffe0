// The screens as a phone builds them: these tests run the native files that the browser's do not.
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

// Its folder is made before the tests, and removed after them.
import '@/testing/phone-databases';

const WAIT = { timeout: 20_000 };

test('a conjugated form leads to its cell', async () => {
  renderRouter('./app');
  fireEvent.changeText(
    await screen.findByLabelText('西语、中文、拼音或英语', {}, WAIT),
    'hablaron',
  );
  expect(
    await screen.findByText(/陈述式简单过去时 ellos\/ellas\/ustedes/, {}, WAIT),
  ).toBeOnTheScreen();
  fireEvent.press(screen.getByText('变位'));
  expect(await screen.findByLabelText('ellos/ellas/ustedes: hablaron', {}, WAIT)).toHaveProp(
    'aria-current',
    true,
  );
});

test('a word of an example opens the bubble', async () => {
  renderRouter('./app', { initialUrl: '/entry/coche' });
  fireEvent.press(await screen.findByText('Voy', {}, WAIT), {
    nativeEvent: { pageX: 50, pageY: 200 },
  });
  expect(await screen.findByText(/voy · 陈述式现在时 yo/, {}, WAIT)).toBeOnTheScreen();
});
