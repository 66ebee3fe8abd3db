import {expect} from '@playwright/test';

const MIN_TARGET_SIZE = 48;

/** Runs in the browser. Describes each shown element that takes a press or typed text. */
const listControls = () => {
  const getHitSlop = (element, side) => {
    const {hitSlop = 0} = window.getNativeProps(element);
    return typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0);
  };
  const hasImplicitRole = element =>
    element.matches('a, button, input, select, textarea');
  const isControl = element => {
    const {accessible, onClick} = window.getNativeProps(element);
    return accessible !== false && (onClick || hasImplicitRole(element));
  };
  const isShown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');

  return [...document.body.querySelectorAll('*')]
    .filter(element => isShown(element) && isControl(element))
    .map(element => ({
      name: element.ariaLabel ?? element.textContent,
      hasRole: Boolean(element.role) || hasImplicitRole(element),
      width:
        element.offsetWidth +
        getHitSlop(element, 'left') +
        getHitSlop(element, 'right'),
      height:
        element.offsetHeight +
        getHitSlop(element, 'top') +
        getHitSlop(element, 'bottom'),
    }));
};

const isAccessible = ({name, hasRole, width, height}) =>
  hasRole &&
  /[\p{L}\p{N}]/u.test(name) &&
  Math.min(width, height) >= MIN_TARGET_SIZE;

/** Fails the test at its end if a control lacks a role, a name or a 48 dp target. */
export const expectAccessibleControls = async ({page}, screenName) => {
  const controls = await page.evaluate(listControls);
  expect
    .soft(
      controls.filter(control => !isAccessible(control)),
      `Inaccessible controls in ${screenName}`,
    )
    .toEqual([]);
};
