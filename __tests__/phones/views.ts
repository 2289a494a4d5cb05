const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'tab', 'link', 'switch'];
const TEXT_VIEWS = ['Text', 'TextInput'];

export const roleOf = ({ props }) => props.role ?? props.accessibilityRole;
export const isControl = view =>
  CONTROL_ROLES.includes(roleOf(view)) || view.type === 'TextInput';

export const textIn = view =>
  typeof view === 'string' ? view : (view.children ?? []).map(textIn).join(' ');

/** Icons are letters of a font of their own. */
export const nameOf = view =>
  view.props['aria-label'] ??
  view.props.accessibilityLabel ??
  textIn(view)
    .replace(/\p{Co}/gu, '')
    .trim();

/** What a browser puts up with, and a phone does not. */
export function* faultsIn(view, control) {
  if (control && isControl(view)) {
    yield `"${nameOf(view)}" is nested in the control "${nameOf(control)}"`;
  }
  for (const child of view.children ?? []) {
    if (typeof child !== 'string') {
      yield* faultsIn(child, isControl(view) ? view : control);
    } else if (!TEXT_VIEWS.includes(view.type)) {
      yield `"${child}" is outside <Text>`;
    }
  }
}

/** A view and all that is in it, but for the parts that `isLeftOut` names. */
export function viewsIn(view, isLeftOut = () => false, found = []) {
  if (typeof view !== 'string' && !isLeftOut(view)) {
    found.push(view);
    view.children?.forEach(child => viewsIn(child, isLeftOut, found));
  }
  return found;
}
