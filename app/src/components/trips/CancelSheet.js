import { canCancel } from '@citycab/core/bookingStates.js';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** It follows the ride: it is up only while the ride is known to be one that can be cancelled or kept. */
export function CancelSheet({ booking, cancelling: { cancel, isAsking, stopAsking }, ...words }) {
  return (
    <ConfirmDialog
      danger
      visible={isAsking && canCancel(booking.status) && !cancel.unknown}
      busy={cancel.busy}
      error={cancel.error}
      onConfirm={() => cancel.run(booking.id)}
      onCancel={stopAsking}
      {...words}
    />
  );
}
