import { LIMITS, textLength } from '@citycab/core/limits.js';
import { FormikProvider } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { number, object, string } from 'yup';
import { DiscardGuard } from '../../components/account/DiscardGuard';
import { ActionScreen } from '../../components/common/ActionScreen';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { RefusalNotice } from '../../components/common/RefusalNotice';
import { Row } from '../../components/common/Row';
import { TextField } from '../../components/common/TextField';
import { StarPicker } from '../../components/rating/StarPicker';
import { TagPicker } from '../../components/rating/TagPicker';
import { DriverPhoto } from '../../components/ride/DriverPhoto';
import { TripLoader } from '../../components/trips/TripLoader';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { useSavingForm } from '../../hooks/useSavingForm';
import { rateTrip } from '../../store/resources/trips';
import { tagsFor } from '../../utils/ratingTags';

const RULES = object({
  stars: number().min(1),
  comment: string().test('length', 'rateTrip.tooLong', (text = '') => textLength(text) <= LIMITS.comment),
});

function RatingForm({ booking: { id, driver }, navigation }) {
  const { t } = useTranslation();
  const { form, save } = useSavingForm({
    initialValues: { stars: 0, tags: [], comment: '' },
    rules: RULES,
    change: rateTrip,
    subject: id,
    toVariables: ({ stars, tags, comment }) => ({
      bookingId: id,
      stars,
      comment,
      tags: tags.filter((tag) => tagsFor(stars).includes(tag)),
    }),
  });
  const { values, errors, setFieldValue, submitForm } = form;
  // In an effect, so that the guard has already stood down.
  useEffect(() => {
    if (save.result) navigation.goBack();
  }, [save.result, navigation]);
  const counts = { length: textLength(values.comment), most: LIMITS.comment };

  const actions = (
    <>
      <RefusalNotice error={save.error} />
      <Row wrap>
        <Button variant="ghost" title={t('common.skip')} onPress={() => navigation.goBack()} style={styles.skip} />
        <Button
          title={t('rateTrip.submit')}
          busy={save.busy}
          disabled={!values.stars || Boolean(errors.comment)}
          onPress={submitForm}
          style={styles.submit}
        />
      </Row>
    </>
  );

  return (
    <ActionScreen title={t('rateTrip.title')} actions={actions}>
      <View style={styles.driver}>
        <DriverPhoto name={driver.name} photoUrl={driver.photoUrl} size={72} />
        <AppText variant="title" role="heading" center>
          {t('rateTrip.question')}
        </AppText>
        <AppText color={colors.textMuted} center>
          {driver.name} · {driver.carModel}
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
      <FormikProvider value={form}>{values.comment.trim() !== '' && <DiscardGuard />}</FormikProvider>
    </ActionScreen>
  );
}

export function RateTripScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <TripLoader completed title={t('rateTrip.title')}>
      {(booking) => <RatingForm booking={booking} navigation={navigation} />}
    </TripLoader>
  );
}

const styles = StyleSheet.create({
  driver: { alignItems: 'center', gap: space.xs },
  skip: { flexGrow: 1 },
  submit: { flexGrow: 4 },
});
