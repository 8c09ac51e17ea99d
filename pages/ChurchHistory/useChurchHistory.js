import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {followChurch} from '../../data/database/churches.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {useEngagementList} from '../common/useEngagementList.js';
import {placeName} from '../../logic/engagements/churches.js';
import {t} from '../../logic/wording/index.js';

export function useChurchHistory({church, location}) {
  const navigation = useNavigation();
  const known = useRef({place: {church, location}});
  const {data: place = {church, location}} = useLibraryQuery({
    key: ['church', useRoute().key],
    async read(db) {
      known.current = await db.read((reader) =>
        followChurch(reader, known.current),
      );
      return known.current.place;
    },
  });
  // So that a browser's reload finds it under its new name.
  useEffect(() => {
    if (place.church !== church || place.location !== location) {
      navigation.setParams(place);
    }
  });
  return {
    title: placeName(place),
    list: useEngagementList({place}),
    add: () => navigation.navigate('EngagementForm', {place}),
    listUnheard: () =>
      navigation.push('SermonList', {
        title: t('engagements.notHeardAt', {place: placeName(place)}),
        filters: {notPreachedAt: place},
      }),
  };
}
