import type { ComponentProps } from 'react';

import type { ConfirmationSheet } from './ConfirmationSheet';

/** The props that a screen controls when a component supplies a `ConfirmationSheet`'s content. */
export type ConfirmationState = Pick<
  ComponentProps<typeof ConfirmationSheet>,
  'visible' | 'onClose' | 'onConfirm' | 'busy' | 'disabledReason' | 'error'
>;
