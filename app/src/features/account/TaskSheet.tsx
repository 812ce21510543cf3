import type { ComponentProps } from 'react';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/ErrorMessage.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

interface TaskSheetProps extends Omit<ComponentProps<typeof Sheet>, 'footer'> {
  task: { isRunning: boolean; errorMessage: string | null };
  action: ComponentProps<typeof Button>;
}

/** A sheet with one action. It stays open while `task` runs, since closing would not cancel it. */
export function TaskSheet({ task, action, onClose, ...props }: TaskSheetProps) {
  function closeIfIdle(): void {
    if (!task.isRunning) onClose();
  }

  return (
    <Sheet
      {...props}
      onClose={closeIfIdle}
      footer={
        <>
          <ErrorMessage message={task.errorMessage} />
          <Button {...action} isLoading={task.isRunning} />
        </>
      }
    />
  );
}
