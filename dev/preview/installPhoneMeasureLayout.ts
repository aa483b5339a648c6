import { UIManager, type MeasureLayoutOnSuccessCallback } from 'react-native';

function getUnscrolledPosition(element: Element | null): { left: number; top: number } {
  if (!(element instanceof HTMLElement)) return { left: 0, top: 0 };
  const parentPosition = getUnscrolledPosition(element.offsetParent);
  return { left: parentPosition.left + element.offsetLeft, top: parentPosition.top + element.offsetTop };
}

function measureLayout(
  element: HTMLElement,
  ancestor: HTMLElement,
  _onFail: unknown,
  onSuccess: MeasureLayoutOnSuccessCallback,
): void {
  setTimeout(() => {
    if (!element.isConnected) return;
    const position = getUnscrolledPosition(element);
    const origin = getUnscrolledPosition(ancestor);
    onSuccess(
      position.left - origin.left,
      position.top - origin.top,
      element.offsetWidth,
      element.offsetHeight,
    );
  });
}

/**
 * A phone's `measureLayout` ignores scroll offsets, and react-native-web's subtracts them. The
 * draggable task list expects the former: with the latter, a drag in a scrolled list jumps away.
 */
export function installPhoneMeasureLayout(): void {
  Object.assign(UIManager, { measureLayout });
}
