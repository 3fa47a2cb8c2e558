import { savedPlaceKey } from '@citycab/core/savedPlaces.js';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSavingForm } from '../../hooks/useSavingForm';
import { savePlace } from '../../store/resources/savedPlaces';
import { savedPlaceRules } from '../../utils/formRules';
import { placeAddress, placeName } from '../../utils/placeName';
import { nameToSave, savedPlaceLook } from '../../utils/savedPlaceLook';
import { SaveForm } from '../account/SaveForm';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FormField } from '../common/FormField';
import { ListRow } from '../common/ListRow';

/** Names a `place`, or renames it from `oldName`. `onSaved` gets the name that is then left over, if any. */
export function PlaceNameForm({ place, oldName, savedNames, onSaved, onCancel }) {
  const { t } = useTranslation();
  const isOld = (name) => oldName !== undefined && savedPlaceKey(name) === savedPlaceKey(oldName);
  const takenKeys = savedNames.filter((name) => !isOld(name)).map(savedPlaceKey);
  const { form, save } = useSavingForm({
    initialValues: { name: oldName === undefined ? '' : savedPlaceLook(oldName).title },
    rules: savedPlaceRules((name) => takenKeys.includes(savedPlaceKey(nameToSave(name)))),
    change: savePlace,
    subject: 'named',
    toVariables: ({ name }) => ({ name: nameToSave(name), place }),
    onSaved: (saved) => onSaved(isOld(saved.name) ? undefined : oldName),
  });

  return (
    <Card>
      <FormikProvider value={form}>
        <ListRow title={placeName(place)} subtitle={placeAddress(place)} />
        <FormField
          name="name"
          label={t('savedPlaces.name')}
          placeholder={t('savedPlaces.nameExample')}
          autoComplete="off"
          autoFocus
          onSubmitEditing={form.submitForm}
        />
        <SaveForm save={save} />
        <Button compact variant="ghost" title={t('common.cancel')} disabled={save.busy} onPress={onCancel} />
      </FormikProvider>
    </Card>
  );
}
