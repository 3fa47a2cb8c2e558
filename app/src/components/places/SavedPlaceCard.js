import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChange } from '../../store/changes';
import { removePlace } from '../../store/resources/savedPlaces';
import { placeAddress, placeName } from '../../utils/placeName';
import { savedPlaceLook } from '../../utils/savedPlaceLook';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';

export function SavedPlaceCard({ saved: { name, place }, onMove, onRename }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const remove = useChange(removePlace, { subject: name });
  const look = savedPlaceLook(name);

  function askToRemove() {
    remove.reset();
    setAsking(true);
  }

  const action = (verb, onPress) => (
    <Button
      compact
      variant="ghost"
      title={t(`savedPlaces.${verb}`)}
      label={`${t(`savedPlaces.${verb}`)}: ${look.title}`}
      onPress={onPress}
    />
  );

  return (
    <Card>
      <ListRow {...look} subtitle={[placeName(place), placeAddress(place)].filter(Boolean).join(', ')} />
      <Row wrap gap={0}>
        {action('move', onMove)}
        {action('rename', onRename)}
        {action('remove', askToRemove)}
      </Row>
      <ConfirmDialog
        visible={isAsking}
        title={t('savedPlaces.removeTitle', { name: look.title })}
        confirmTitle={t('savedPlaces.removeConfirm')}
        danger
        busy={remove.busy}
        error={remove.error}
        onConfirm={() => remove.run(name)}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}
