import { screen, within } from '@testing-library/react-native';

export function queryTopModal() {
  return screen.UNSAFE_queryAllByType('Modal').at(-1);
}

/** An open sheet or dialog covers the screen, so only its elements can be reached. */
export function getActiveScope() {
  const modal = queryTopModal();
  return modal ? within(modal) : screen;
}

export function getControl(role, name) {
  return getActiveScope().getByRole(role, { name });
}

export function getButton(name) {
  return getControl('button', name);
}

export function queryButton(name) {
  return getActiveScope().queryByRole('button', { name });
}

export function getField(label) {
  // A sheet can have the same name as its field, which then comes last.
  return getActiveScope().getAllByLabelText(label).at(-1);
}

/** The accessible names of the buttons that match `pattern`, in screen order. */
export function listButtonNames(pattern) {
  return screen
    .queryAllByRole('button', { name: pattern })
    .map(node => node.props.accessibilityLabel);
}

/** The accessible names of the drink or entry rows, in screen order. */
export function listRowNames() {
  return listButtonNames(/, [\d,]+ kcal/);
}

/** Queries the native view that contains `element`. */
export function withinParent(element) {
  let parent = element.parent;
  while (typeof parent.type !== 'string') {
    parent = parent.parent;
  }
  return within(parent);
}

/** The text that follows `label`, as in a summary, a total or a chart headline. */
export function getFigure(label) {
  return withinParent(screen.getByText(label)).getAllByText(/./)[1].props.children;
}

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

export function expectButton(name) {
  expect(getButton(name)).toBeOnTheScreen();
}
