import { MIN_TOUCH_SIZE } from '../../../src/theme/metrics';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
];
const EMPTY_NAME = /^\s*$/;
// Ten rating cells or seven calendar cells divide the width of their row.
const ROW_CELL_LABEL = /\d+ of 10$|^\w+day \d{1,2} \w+ \d{4}$/;
const ROUNDING_TOLERANCE = 1;

function getControls(page, options) {
  return CONTROL_ROLES.map(role => page.getByRole(role, options)).reduce(
    (union, locator) => union.or(locator),
  );
}

async function findUnnamedControls(page) {
  const controls = getControls(page, { name: EMPTY_NAME });
  return controls.evaluateAll(elements =>
    elements.map(
      element => `No accessible name: ${element.cloneNode().outerHTML}`,
    ),
  );
}

function measureControls(page) {
  return getControls(page).evaluateAll(elements =>
    elements.map(element => ({
      label: element.ariaLabel ?? element.textContent,
      // The offset size ignores the scale transform of a pressed control.
      width: element.offsetWidth,
      height: element.offsetHeight,
      isNested: elements.some(other => other.contains(element.parentElement)),
    })),
  );
}

function isUndersized({ label, width, height }) {
  return (
    height < MIN_TOUCH_SIZE ||
    (width < MIN_TOUCH_SIZE && !ROW_CELL_LABEL.test(label))
  );
}

/** Runs in the page, so it cannot use this module's other declarations. */
function findHorizontalOverflows(tolerance) {
  function isInScroller({ parentElement: parent }) {
    return (
      parent !== null &&
      (window.getComputedStyle(parent).overflowX === 'auto' ||
        isInScroller(parent))
    );
  }

  function crossesScreenEdge(element) {
    const { left, right } = element.getBoundingClientRect();
    return [0, window.document.documentElement.clientWidth].some(
      edge => left < edge - tolerance && right > edge + tolerance,
    );
  }

  // Decorative art and covered screens are aria-hidden.
  return [...window.document.querySelectorAll('#root *')]
    .filter(element => !element.closest('svg, [aria-hidden="true"]'))
    .filter(element => crossesScreenEdge(element) && !isInScroller(element))
    .filter(element => !crossesScreenEdge(element.parentElement))
    .map(element => `Overflows the screen: "${element.textContent}"`);
}

/** Returns a message for each unnamed, nested or undersized control and each horizontal overflow. */
export async function findScreenViolations(page) {
  const controls = await measureControls(page);
  return [
    ...(await findUnnamedControls(page)),
    ...controls
      .filter(control => control.isNested)
      .map(({ label }) => `Nested in another control: "${label}"`),
    ...controls
      .filter(isUndersized)
      .map(
        ({ label, width, height }) =>
          `Touch target is ${width}×${height}: "${label}"`,
      ),
    ...(await page.evaluate(findHorizontalOverflows, ROUNDING_TOLERANCE)),
  ];
}
