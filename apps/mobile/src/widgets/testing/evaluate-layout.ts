import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { runInNewContext } from 'node:vm';

/** Views that the widget extension can draw. Most others of `@expo/ui` are blank on a phone. */
const SUPPORTED_VIEWS = [
  'AccessoryWidgetBackground',
  'HStack',
  'Image',
  'ProgressView',
  'Spacer',
  'Text',
  'VStack',
  'ZStack',
];

function createNode(type, props) {
  return { type, props };
}

function listNodes(node) {
  if (!node?.type) return [];
  return [node, ...[node.props.children].flat().flatMap(listNodes)];
}

/** Runs the string that a `'widget'` function compiles to, with only the extension's globals. */
export function evaluateLayout(layoutSource, props, environment) {
  const globals = {
    ...modifiers,
    ...Object.fromEntries(SUPPORTED_VIEWS.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  };
  return runInNewContext(`(${layoutSource})`, globals)(props, environment);
}

/** Returns the visible texts of `rootNode`. A timer appears as "timer until <ISO time>". */
export function listTexts(rootNode) {
  return listNodes(rootNode)
    .filter(({ type }) => type === 'Text')
    .map(({ props: { timerInterval, children } }) =>
      timerInterval
        ? `timer until ${timerInterval.upper.toISOString()}`
        : [children].flat().join(''),
    )
    .filter(Boolean);
}
