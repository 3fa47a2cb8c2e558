import { useState } from 'react';
import { useAfterClose } from '../../hooks/useAfterClose';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { RefusalNotice } from '../common/RefusalNotice';

/** A button that puts a `question`, and runs `change` with `variables` once that has closed: the screen may then go. */
export function AskFirstButton({ title, icon, question, change, variables }) {
  const [isAsking, setAsking] = useState(false);
  const { closeThen, onClosed } = useAfterClose(() => setAsking(false));

  return (
    <>
      <RefusalNotice error={change.error} />
      <Button
        compact
        variant="secondary"
        icon={icon}
        title={title}
        busy={change.busy}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        {...question}
        visible={isAsking}
        onConfirm={() => closeThen(() => change.run(variables))}
        onCancel={() => setAsking(false)}
        onClosed={onClosed}
      />
    </>
  );
}
