import {useNavigation} from '@react-navigation/native';
import {useEngagementList} from '../shared/useEngagementList.js';
import {placeName} from '../../logic/engagements/churches.js';
import {t} from '../../logic/wording/index.js';

export default function useChurchHistory({church, location}) {
  const navigation = useNavigation();
  const place = {church, location};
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
