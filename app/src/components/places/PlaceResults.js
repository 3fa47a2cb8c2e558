import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { refusalText } from '../../i18n/refusalText';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { QueryState } from '../common/QueryState';
import { Skeleton } from '../common/Skeleton';
import { PlaceRow } from './PlaceRow';

export function PlaceResults({ search, typed, near, onChoose }) {
  const { t } = useTranslation();
  const skeleton = (
    <View style={styles.skeleton}>
      {[0, 1, 2].map((row) => (
        <Skeleton key={row} height={48} />
      ))}
    </View>
  );

  if (search.error?.code === 'LINK_WITHOUT_POINT')
    return <Notice text={refusalText(search.error)} style={styles.link} />;

  return (
    <QueryState query={search} skeleton={skeleton}>
      {(places) =>
        places.length === 0 ? (
          <EmptyState title={t('places.none', { text: typed })} text={t('places.noneText')} />
        ) : (
          <View
            role="group"
            aria-label={t('places.found', { count: places.length })}
            aria-busy={search.isPlaceholderData}
          >
            {places.map((place, index) => (
              <PlaceRow key={index} place={place} typed={typed} near={near} onPress={() => onChoose(place)} />
            ))}
          </View>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.md, paddingVertical: space.sm },
  link: { marginVertical: space.sm },
});
