// Stands in for modules/hardware-keys, and for the DOM that React Native's mocked elements lack.
// Nothing is laid out here: the browser tests cover sight and scrolling.
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, Text, TextInput, View } from 'react-native';

const TAGS = new Map([
  [View, 'RN:View'],
  [Text, 'RN:Paragraph'],
  [TextInput, 'RN:TextInput'],
  [ScrollView, 'RN:ScrollView'],
]);

let elements = [];
let field = null;

beforeEach(() => {
  field = null;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockImplementation(() => field);
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => (field = null));
});

function connect(node, parentElement) {
  if (typeof node === 'string') return [];
  if (!TAGS.has(node.type)) return node.children.flatMap((child) => connect(child, parentElement));
  const element = node.instance;
  elements.push(element);
  return Object.assign(element, {
    tagName: TAGS.get(node.type),
    parentElement,
    children: node.children.flatMap((child) => connect(child, element)),
    getBoundingClientRect: () => ({ top: 0, bottom: 40, left: 0, right: 40 }),
    focus: () => (field = element),
  });
}

const frontView = () => screen.UNSAFE_root.findAll(({ props }) => 'wantedKeys' in props).at(-1);

export const focusedLabel = () => field?.props['aria-label'];

/** Says whether the app took every key from the system. */
export function pressKeys(...names) {
  return names.every((name) => {
    for (const element of elements) element.parentElement = null;
    elements = [];
    connect(screen.UNSAFE_root, null);
    const holder = field === null ? 'page' : field.props.multiline ? 'text' : 'line';
    const isWanted = frontView().props.wantedKeys[holder].includes(name);
    if (isWanted) fireEvent(frontView(), 'keystroke', { nativeEvent: { name, holder } });
    return isWanted;
  });
}

export function holdCommand(isHeld) {
  fireEvent(frontView(), 'commandKey', { nativeEvent: { isHeld } });
}
