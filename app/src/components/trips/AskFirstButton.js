import { useAskFirst } from '../../hooks/useAskFirst';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { RefusalNotice } from '../common/RefusalNotice';

/** A button that puts a `question`, and runs `change` with `variables` once that has closed: the screen may then go. */
export function AskFirstButton({ title, icon, question, change, variables }) {
  const { ask, dialog } = useAskFirst(() => change.run(variables));

  return (
    <>
      <RefusalNotice error={change.error} />
      <Button compact variant="secondary" icon={icon} title={title} busy={change.busy} onPress={ask} />
      <ConfirmDialog {...question} {...dialog} />
    </>
  );
}
