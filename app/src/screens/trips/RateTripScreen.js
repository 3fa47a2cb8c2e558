import { LIMITS, textLength } from '@citycab/core/limits.js';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { number, object, string } from 'yup';
import { ActionScreen } from '../../components/common/ActionScreen';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { RefusalNotice } from '../../components/common/RefusalNotice';
import { TextField } from '../../components/common/TextField';
import { StarPicker } from '../../components/rating/StarPicker';
import { TagPicker } from '../../components/rating/TagPicker';
import { DriverPhoto } from '../../components/ride/DriverPhoto';
import { TripLoader } from '../../components/trips/TripLoader';
import { space } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { refreshBooking } from '../../store/bookingCache';
import { tagsFor } from '../../utils/ratingTags';

const SCHEMA = object({
  stars: number().min(1),
  comment: string().test('length', 'rateTrip.tooLong', (text = '') => textLength(text) <= LIMITS.comment),
});

function RatingForm({ booking: { id, driver }, navigation }) {
  const { t } = useTranslation();
  const leave = () => navigation.goBack();
  const rate = useAction((send, rating) => send.post(`/bookings/${id}/rating`, rating), {
    onSuccess() {
      refreshBooking(id);
      leave();
    },
  });
  const { values, errors, setFieldValue, submitForm } = useFormik({
    initialValues: { stars: 0, tags: [], comment: '' },
    validationSchema: SCHEMA,
    onSubmit: ({ stars, tags, comment }) =>
      rate.run({ stars, comment, tags: tags.filter((tag) => tagsFor(stars).includes(tag)) }),
  });
  const counts = { length: textLength(values.comment), most: LIMITS.comment };

  const actions = (
    <>
      <RefusalNotice error={rate.error} />
      <Button
        title={t('rateTrip.submit')}
        busy={rate.busy}
        disabled={!values.stars || Boolean(errors.comment)}
        onPress={submitForm}
      />
      <Button compact variant="ghost" title={t('common.skip')} onPress={leave} />
    </>
  );

  return (
    <ActionScreen title={t('rateTrip.title')} actions={actions}>
      <View style={styles.driver}>
        <DriverPhoto name={driver.name} photoUrl={driver.photoUrl} size={72} />
        <AppText variant="title" role="heading" center>
          {t('rateTrip.question', { name: driver.name })}
        </AppText>
      </View>
      <StarPicker value={values.stars} onChange={(stars) => setFieldValue('stars', stars)} />
      {values.stars > 0 && (
        <>
          <TagPicker stars={values.stars} value={values.tags} onChange={(tags) => setFieldValue('tags', tags)} />
          <TextField
            multiline
            label={t('rateTrip.comment')}
            value={values.comment}
            onChangeText={(text) => setFieldValue('comment', text)}
            hint={t('rateTrip.count', counts)}
            error={errors.comment && t(errors.comment, counts)}
          />
        </>
      )}
    </ActionScreen>
  );
}

export function RateTripScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <TripLoader title={t('rateTrip.title')}>
      {(booking) => <RatingForm booking={booking} navigation={navigation} />}
    </TripLoader>
  );
}

const styles = StyleSheet.create({ driver: { alignItems: 'center', gap: space.md } });
