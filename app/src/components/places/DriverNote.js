import { LIMITS } from '@citycab/core/limits.js';
import { withoutUnusable } from '@citycab/core/typedText.js';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { useDraftStore } from '../../store/draftStore';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

/** A button that edits the note on the draft's pickup. However the sheet is closed, what was typed is kept. */
export function DriverNote() {
  const { t } = useTranslation();
  const { pickup, change } = useDraftStore();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');

  function open() {
    setText(pickup.note ?? '');
    setIsOpen(true);
  }

  function keep() {
    const { note = '', ...place } = pickup;
    const typed = text.trim();
    // The note is about this spot, so the pickup must not move on with the rider.
    if (typed !== note) change({ pickup: typed ? { ...place, note: typed } : place, pickupFollowsRider: false });
    setIsOpen(false);
  }

  return (
    <>
      <IconButton icon={MessageSquareText} color={colors.primary} label={t('places.note')} onPress={open} />
      <Sheet visible={isOpen} title={t('places.note')} onClose={keep}>
        <TextField
          label={t('places.noteLabel')}
          placeholder={t('places.noteExample')}
          value={text}
          onChangeText={(typed) => setText(withoutUnusable(typed))}
          onSubmitEditing={keep}
          maxLength={LIMITS.placeNote}
          enterKeyHint="done"
          autoFocus
        />
        <Button title={t('common.done')} onPress={keep} />
      </Sheet>
    </>
  );
}
