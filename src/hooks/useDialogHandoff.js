import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * `closeAndRun(operation)` closes a Dialog before `operation` presents a system screen, which iOS
 * refuses until the modal has been dismissed. Spread `dialogProps` on the Dialog.
 */
export const useDialogHandoff = onClose => {
  const [pendingOperation, setPendingOperation] = useState(null);

  const finishHandoff = operation => {
    onClose();
    operation();
  };

  return {
    closeAndRun: operation =>
      Platform.OS === 'ios'
        ? setPendingOperation(() => operation)
        : finishHandoff(operation),
    dialogProps: {
      isVisible: pendingOperation === null,
      onDismiss: () => pendingOperation && finishHandoff(pendingOperation),
    },
  };
};
