/** Finds missing labels and roles, low contrast and small touch targets. */
import { AxeBuilder } from '@axe-core/playwright';

const MIN_TARGET_SIZE = 44;

/** The rules that also hold on a device; axe's others concern HTML documents. */
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
  'select-name',
  'svg-img-alt',
];

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'radio',
  'slider',
  'switch',
  'tab',
];

const CONTROL_SELECTOR = [
  'a[href], button, input, select, textarea',
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
  // A Pressable without a role.
  '[tabindex="0"]:not([role])',
].join(', ');

async function findAxeViolations(page) {
  // Legacy mode skips the extra page that axe opens to merge the results of iframes.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('body')
    .options({ resultTypes: ['violations'] })
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => {
      const content = node.html.replace(/ (class|style)="[^"]*"/g, '');
      return `${id}: ${node.any[0]?.message ?? ''} ${content}`;
    }),
  );
}

const listControls = page =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements
        .filter(element => !element.closest('[aria-hidden="true"], [inert]'))
        .map(element => {
          const { width, height } = element.getBoundingClientRect();
          return {
            label: element.ariaLabel ?? element.textContent.slice(0, 60),
            hasRole: element.tagName !== 'DIV' || element.role !== null,
            width: Math.round(width),
            height: Math.round(height),
          };
        }),
    );

/** Returns one sentence per problem on the current screen. */
export async function findAccessibilityProblems(page) {
  const controls = await listControls(page);
  return [
    ...(await findAxeViolations(page)),
    ...controls
      .filter(({ hasRole }) => !hasRole)
      .map(({ label }) => `control-role: "${label}" has no role`),
    ...controls
      .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
      .map(
        ({ label, width, height }) =>
          `target-size: "${label}" is ${width}x${height}`,
      ),
  ];
}
