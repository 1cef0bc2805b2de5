import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

const MIN_TARGET_POINTS = 44;
const CONTROL_ROLES = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio'];
const STATE_NAMES_BY_ROLE = {
  tab: 'selected',
  switch: 'checked',
  checkbox: 'checked',
  radio: 'checked',
};
const INVALID_LABEL_PATTERN = /^\s*$|\b(undefined|null|false|NaN)\b|\[object|\b(940G|HUB|4900)\w+/;

function listChildren(node) {
  return (node.children ?? []).filter((child) => typeof child !== 'string');
}

function getStyle({ props }) {
  return StyleSheet.flatten(props.style) ?? {};
}

function getRole({ props }) {
  return props.role ?? props.accessibilityRole;
}

function isHidden(node) {
  // React Native translates `aria-hidden` for these components only.
  const isAriaHidden = ['View', 'Text'].includes(node.type) && node.props['aria-hidden'];
  return isAriaHidden || getStyle(node).display === 'none';
}

function getLabel(node) {
  if (typeof node === 'string') return node;
  if (isHidden(node)) return '';
  const { props, children } = node;
  return props['aria-label'] ?? props.accessibilityLabel ?? (children ?? []).map(getLabel).join('');
}

function isControl({ type, props }) {
  if (type === 'Text') return props.onPress !== undefined;
  return type === 'TextInput' || props.onClick !== undefined;
}

function getPadding(style, axis, edges) {
  const getEdge = (edge) =>
    style[`padding${edge}`] ?? style[`padding${axis}`] ?? style.padding ?? 0;
  return getEdge(edges[0]) + getEdge(edges[1]);
}

/** Jest has no layout, so this is a lower bound from the styles, with each text on one line. */
function getMinHeight(node) {
  const style = getStyle(node);
  const childHeights = listChildren(node).map(getMinHeight);
  const contentHeight =
    style.flexDirection === 'row'
      ? Math.max(0, ...childHeights)
      : childHeights.reduce((sum, height) => sum + height, 0);
  const paddedHeight =
    (style.lineHeight ?? contentHeight) + getPadding(style, 'Vertical', ['Top', 'Bottom']);
  return typeof style.height === 'number'
    ? style.height
    : Math.max(style.minHeight ?? 0, paddedHeight);
}

/** The nodes that a screen reader reaches, each with its ancestors. */
function listVisibleNodes(node, ancestors = []) {
  if (isHidden(node)) return [];
  // The native stack detaches every screen but the last.
  const children = listChildren(node).slice(node.type === 'RNSScreenStack' ? -1 : 0);
  return [
    { ...node, ancestors },
    ...children.flatMap((child) => listVisibleNodes(child, [...ancestors, node])),
  ];
}

function listControlViolations(control) {
  const { type, props, ancestors } = control;
  const role = getRole(control);
  const stateName = STATE_NAMES_BY_ROLE[role];
  const state = props[`aria-${stateName}`] ?? props.accessibilityState?.[stateName];
  const isInput = type === 'TextInput';
  // An input stretches to the height of its field.
  const height = getMinHeight(isInput ? ancestors.at(-1) : control);
  const { width } = getStyle(control);

  return [
    !isInput && !CONTROL_ROLES.includes(role) && `role is ${role}`,
    stateName && typeof state !== 'boolean' && `${stateName} is ${state}`,
    Platform.OS === 'ios' &&
      role === 'tab' &&
      getRole(ancestors.at(-1)) !== 'tabbar' &&
      'parent role is not tabbar',
    props.accessible === false && 'accessible is false',
    ancestors.some((ancestor) => ancestor.props.accessible) && 'an ancestor is accessible',
    height < MIN_TARGET_POINTS && `height is ${height}`,
    width < MIN_TARGET_POINTS && `width is ${width}`,
  ];
}

function listNodeViolations(node) {
  const isFocusable = isControl(node) || node.props.accessible;
  const label = isFocusable ? getLabel(node) : node.props.accessibilityLabel;
  return [
    ...(isControl(node) ? listControlViolations(node) : []),
    isFocusable && INVALID_LABEL_PATTERN.test(label) && 'label is empty or holds a raw value',
    getRole(node) === 'adjustable' && !node.props.accessibilityActions && 'has no actions',
    node.type === 'View' &&
      node.props.onAccessibilityEscape &&
      node.props.collapsable !== false &&
      'onAccessibilityEscape is on a collapsable view',
    node.type === 'RCTScrollView' && 'aria-hidden' in node.props && 'aria-hidden has no effect',
  ]
    .filter(Boolean)
    .map((violation) => `${node.type} "${label}": ${violation}`);
}

/** Returns the violations in the open modal, or else in the focused screen. */
export function auditScreen() {
  const screenNodes = listVisibleNodes(screen.toJSON());
  const modal = screenNodes.find(({ type }) => type === 'Modal');
  const nodes = modal ? listVisibleNodes(modal) : screenNodes;

  return [
    ...nodes.flatMap(listNodeViolations),
    ...(nodes.some((node) => getRole(node) === 'heading') ? [] : ['no heading']),
    ...(nodes.some(isControl) ? [] : ['no control']),
  ];
}
